export { ShareImageScreen as default } from "../../../../src/features/rides/share/screens/ShareImageScreen";

export { ShareImageScreen as default } from "../../../../src/features/share/screens/ShareImageScreen";

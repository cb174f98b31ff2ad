export { ProfileLinkScreen as default } from "../../../src/features/profiles/screens/ProfileLinkScreen";

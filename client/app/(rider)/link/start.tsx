export { StartLinkScreen as default } from "../../../src/features/recording/startLink/screens/StartLinkScreen";

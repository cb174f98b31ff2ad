export { StartLinkScreen as default } from "../../../src/features/startLink/screens/StartLinkScreen";

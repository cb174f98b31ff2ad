export { PrivacyScreen as default } from "../../src/features/legal/screens/PrivacyScreen";

export { CreditsScreen as default } from "../../src/features/legal/screens/CreditsScreen";

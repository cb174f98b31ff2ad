export { TermsScreen as default } from "../../src/features/legal/screens/TermsScreen";

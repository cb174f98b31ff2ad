export { DeleteAccountScreen as default } from "../../../src/features/settings/screens/DeleteAccountScreen";

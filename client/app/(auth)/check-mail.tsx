export { CheckMailScreen as default } from "../../src/features/auth/screens/CheckMailScreen";

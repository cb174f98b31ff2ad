export { EditScooterScreen as default } from "../../../src/features/garage/screens/EditScooterScreen";

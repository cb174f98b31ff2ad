export { RiderProfileScreen as default } from "../../../../src/features/profiles/screens/RiderProfileScreen";

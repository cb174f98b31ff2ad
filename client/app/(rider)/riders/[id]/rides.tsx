export { RiderRidesScreen as default } from "../../../../src/features/profiles/screens/RiderRidesScreen";

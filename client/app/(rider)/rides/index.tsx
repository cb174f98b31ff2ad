export { RidesScreen as default } from "../../../src/features/rides/screens/RidesScreen";

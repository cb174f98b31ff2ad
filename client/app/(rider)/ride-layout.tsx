export { RideLayoutScreen as default } from "../../src/features/recording/screens/RideLayoutScreen";

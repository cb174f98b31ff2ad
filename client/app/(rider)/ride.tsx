export { RideScreen as default } from "../../src/features/recording/screens/RideScreen";

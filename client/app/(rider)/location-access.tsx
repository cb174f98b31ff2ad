export { LocationAccessScreen as default } from "../../src/features/recording/screens/LocationAccessScreen";

export { SeasonRecapScreen as default } from "../../src/features/seasons/screens/SeasonRecapScreen";

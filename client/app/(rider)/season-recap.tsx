export { SeasonRecapScreen as default } from "../../src/features/rankings/seasons/screens/SeasonRecapScreen";

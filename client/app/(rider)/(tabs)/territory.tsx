export { TerritoryScreen as default } from "../../../src/features/territory/screens/TerritoryScreen";

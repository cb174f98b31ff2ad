export { TerritoryTab as default } from "../../../src/navigation/TerritoryTab";

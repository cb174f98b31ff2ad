export { FindRidersScreen as default } from "../../src/features/profiles/screens/FindRidersScreen";

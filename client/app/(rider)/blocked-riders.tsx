export { BlockedRidersScreen as default } from "../../src/features/profiles/screens/BlockedRidersScreen";

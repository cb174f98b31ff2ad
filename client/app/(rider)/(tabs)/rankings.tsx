export { RankingsScreen as default } from "../../../src/features/rankings/screens/RankingsScreen";

export { RankingsScreen as default } from "../../../src/features/leaderboards/screens/RankingsScreen";

export { AchievementsScreen as default } from "../../src/features/achievements/screens/AchievementsScreen";

export { ActivityScreen as default } from "../../src/features/activity/screens/ActivityScreen";

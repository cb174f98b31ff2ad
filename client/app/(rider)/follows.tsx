export { FollowsScreen as default } from "../../src/features/profiles/screens/FollowListScreens";

export { FollowRequestsScreen as default } from "../../src/features/profiles/screens/FollowListScreens";

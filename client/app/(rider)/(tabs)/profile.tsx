export { OwnProfileScreen as default } from "../../../src/features/profiles/screens/OwnProfileScreen";

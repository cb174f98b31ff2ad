export { InviteScreen as default } from "../../src/features/profiles/screens/InviteScreen";

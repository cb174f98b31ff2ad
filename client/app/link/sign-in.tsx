export { SignInLinkScreen as default } from "../../src/features/auth/screens/SignInLinkScreen";

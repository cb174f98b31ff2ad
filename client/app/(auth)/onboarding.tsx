export { OnboardingScreen as default } from "../../src/features/auth/screens/OnboardingScreen";

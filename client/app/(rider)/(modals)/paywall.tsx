export { PaywallScreen as default } from "../../../src/features/paywall/screens/PaywallScreen";

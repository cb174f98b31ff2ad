export { PaywallScreen as default } from "../../../src/features/billing/screens/PaywallScreen";

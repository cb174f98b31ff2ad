export { SubscriptionScreen as default } from "../../../src/features/paywall/screens/SubscriptionScreen";

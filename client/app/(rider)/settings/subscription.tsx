export { SubscriptionScreen as default } from "../../../src/features/billing/screens/SubscriptionScreen";

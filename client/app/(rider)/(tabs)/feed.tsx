export { FeedScreen as default } from "../../../src/features/feed/screens/FeedScreen";

export { NotFoundScreen as default } from "../src/navigation/NotFoundScreen";

export { RouteMapScreen as default } from "../../../../src/features/rides/screens/RouteMapScreen";

export { EditRideScreen as default } from "../../../../src/features/rides/edit/screens/EditRideScreen";

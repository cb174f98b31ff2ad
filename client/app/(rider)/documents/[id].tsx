export { DocumentScreen as default } from "../../../src/features/garage/documents/screens/DocumentScreen";

export { DocumentScreen as default } from "../../../src/features/documents/screens/DocumentScreen";

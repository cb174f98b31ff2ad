export { ModalLayout as default } from "../../../src/navigation/ModalLayout";

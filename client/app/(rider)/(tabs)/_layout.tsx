export { TabLayout as default } from "../../../src/navigation/TabLayout";

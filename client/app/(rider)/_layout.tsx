export { RiderLayout as default } from "../../src/navigation/RiderLayout";

/** A screen that a link opens gets the tabs beneath it. */
export const unstable_settings = { anchor: "(tabs)" };

import { createPlaywrightConfig } from "../browser/support/createPlaywrightConfig";

export default createPlaywrightConfig(__dirname);

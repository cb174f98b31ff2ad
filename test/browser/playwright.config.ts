import { createPlaywrightConfig } from "./support/createPlaywrightConfig";

export default createPlaywrightConfig(__dirname);

import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { findClippedTexts, scaleTexts, setWindowFontScale } from "./fontScale";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
/** A screen with a running animation never settles. */
const MAX_FRAME_COUNT = 5;

const DEFAULT_VARIANT = { language: "en", theme: "dark", units: "km", screenSize: [390, 844], fontScale: 1 };

/** SCREENSHOT_VARIANTS selects some of these by name, separated by commas. */
const VARIANTS = {
  dark: DEFAULT_VARIANT,
  "light-german-small": { ...DEFAULT_VARIANT, language: "de", theme: "light", screenSize: [360, 640] },
  "large-text": { ...DEFAULT_VARIANT, language: "de", screenSize: [360, 780], fontScale: 1.3 },
  // A free rider has no high-contrast theme and stays dark.
  "contrast-miles": { ...DEFAULT_VARIANT, theme: "highContrast", units: "mi" },
};

async function applyVariant(
  page: Page,
  { screenSize: [shortSide, longSide], fontScale, ...settings }: typeof DEFAULT_VARIANT,
) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize(
    width > height ? { width: longSide, height: shortSide } : { width: shortSide, height: longSide },
  );
  await page.evaluate(async ({ language, theme, units }) => {
    const { rider } = kickwattDev.services.session.store.getState();
    rider?.settingsStore.setState({ theme });
    rider?.profileStore.setState({ units });
    await kickwattDev.changeLanguage(language);
  }, settings);
  await setWindowFontScale(page, fontScale);
  await scaleTexts(page, fontScale);
}

/** Repeats the capture until two consecutive frames are equal, so that transitions have ended. */
async function saveStableScreenshot(page: Page, filePath: string, fontScale: number) {
  let previousImage = Buffer.alloc(0);
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    // A new layout can mount more texts.
    await scaleTexts(page, fontScale);
    const image = await page.screenshot({
      path: filePath,
      animations: "disabled",
      style: '[aria-label="Dev panel"], .__expo_fast_refresh { display: none }',
    });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

/** Saves the current screen as screenshots/<variant>/<name>.png, once it has loaded, and prints its clipped texts. */
export async function captureScreen(page: Page, name: string, { isLoadingState = false } = {}) {
  if (!isLoadingState) await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await page.mouse.move(0, 0);
  for (const variantName of process.env.SCREENSHOT_VARIANTS?.split(",") ?? Object.keys(VARIANTS)) {
    await applyVariant(page, VARIANTS[variantName]);
    const filePath = path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`);
    await saveStableScreenshot(page, filePath, VARIANTS[variantName].fontScale);
    const clippedTexts = await findClippedTexts(page);
    if (clippedTexts.length > 0) {
      console.warn(`Clipped in ${variantName}/${name}: ${clippedTexts.join(" | ")}`);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

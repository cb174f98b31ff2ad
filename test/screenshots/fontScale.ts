import type { Page } from "@playwright/test";

/** Makes useWindowDimensions report fontScale until the next resize. react-native-web always reports 1. */
export function setWindowFontScale(page: Page, fontScale: number) {
  return page.evaluate(async (fontScale) => {
    // A pending resize event fires before the next frame.
    await new Promise(requestAnimationFrame);
    const subscription = kickwattDev.dimensions.addEventListener("change", (dimensions) => {
      dimensions.window.fontScale = fontScale;
    });
    visualViewport.dispatchEvent(new Event("resize"));
    subscription.remove();
    await new Promise(requestAnimationFrame);
  }, fontScale);
}

/**
 * Scales every mounted text as a phone's font setting does. react-native-web drops allowFontScaling and
 * maxFontSizeMultiplier, so they are read from the React tree.
 */
export function scaleTexts(page: Page, fontScale: number) {
  return page.evaluate((fontScale) => {
    document.getElementById("font-scale")?.remove();
    if (fontScale === 1) return;

    const getMaxScale = (element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    };

    const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span');
    const rules = [...elements].map((element, index) => {
      const scale = Math.min(fontScale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });
    document.head.append(
      Object.assign(document.createElement("style"), { id: "font-scale", textContent: rules.join("\n") }),
    );
  }, fontScale);
}

/** The visible texts that end in an ellipsis or overflow their box. */
export function findClippedTexts(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]:not(input, textarea, [aria-label="Dev panel"] *)')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter(
        ({ scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
          scrollWidth > clientWidth || scrollHeight > clientHeight * 1.3,
      )
      .map((element) => element.textContent),
  );
}

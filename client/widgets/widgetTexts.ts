import type { WidgetContent } from "../src/ports/WidgetService";

/** app.config.ts declares the widget under this name on both platforms. */
export const WIDGET_NAME = "StartRide";

export type WidgetTexts = Omit<WidgetContent, "expiry">;

export function getWidgetTexts({ expiry, ...texts }: WidgetContent, timeMs: number): WidgetTexts {
  return expiry && timeMs >= expiry.timeMs ? { ...texts, headline: expiry.headline } : texts;
}

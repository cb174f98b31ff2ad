import { t } from "i18next";
import type { WidgetService } from "../../ports/WidgetService";

/** Removes a rider's metrics from the home screen widget. */
export function clearWidget(widgets: WidgetService): Promise<void> {
  return widgets.updateContent({
    caption: t("widget.signedOut", { ns: "entryPoints" }),
    headline: "Kickwatt",
    startLabel: t("widget.start", { ns: "entryPoints" }),
    expiry: null,
  });
}

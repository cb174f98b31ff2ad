import { APP_START_URL } from "@kickwatt/core/links/startLink";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
} from "react-native-android-widget";
import type { WidgetContent, WidgetService } from "../src/ports/WidgetService";
import { DARK_PALETTE as colors, RADII } from "../src/theme/tokens";
import { getWidgetTexts, WIDGET_NAME } from "./widgetTexts";

const CONTENT_KEY = "widgetContent";

function renderLayout(content: WidgetContent) {
  const { caption, headline, startLabel } = getWidgetTexts(content, Date.now());
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${caption}: ${headline}`}
      style={{
        width: "match_parent",
        height: "match_parent",
        justifyContent: "space-between",
        padding: 14,
        borderRadius: RADII.card,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget>
        <TextWidget text={caption} style={{ fontSize: 13, color: colors.onSurfaceVariant }} />
        <TextWidget
          text={headline}
          maxLines={1}
          style={{ fontSize: 26, fontWeight: "bold", color: colors.onSurface }}
        />
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: APP_START_URL }}
        accessibilityLabel={startLabel}
        style={{
          width: "match_parent",
          height: 48,
          alignItems: "center",
          justifyContent: "center",
          borderRadius: RADII.control,
          backgroundColor: colors.primary,
        }}
      >
        <TextWidget text={startLabel} style={{ fontSize: 16, fontWeight: "bold", color: colors.onPrimary }} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** Must be called while the entry module loads: the launcher asks for a drawing through a headless task. */
export function createAndroidWidgetService(): WidgetService {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    const contentJson = await AsyncStorage.getItem(CONTENT_KEY);
    if (contentJson) renderWidget(renderLayout(JSON.parse(contentJson)));
  });

  return {
    async updateContent(content) {
      await AsyncStorage.setItem(CONTENT_KEY, JSON.stringify(content));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => renderLayout(content) });
    },
  };
}

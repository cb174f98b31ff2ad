import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import { APP_START_URL } from "@kickwatt/core/links/startLink";
import { createWidget } from "expo-widgets";
import type { WidgetService } from "../src/ports/WidgetService";
import { PALETTES, type Palette } from "../src/theme/tokens";
import { getWidgetTexts, WIDGET_NAME, type WidgetTexts } from "./widgetTexts";

interface LayoutProps extends WidgetTexts {
  url: string;
  colors: Palette;
}

/** Babel turns this function into a string for the widget extension, so it can use only its props and @expo/ui. */
function StartRideLayout(props: LayoutProps) {
  "widget";
  // WidgetKit renders its placeholder with no props.
  if (!props.url) return <Spacer />;
  return (
    <VStack
      alignment="leading"
      modifiers={[widgetURL(props.url), containerBackground(props.colors.background, "widget")]}
    >
      <Text modifiers={[font({ size: 13 }), foregroundStyle(props.colors.onSurfaceVariant)]}>
        {props.caption}
      </Text>
      <Text modifiers={[font({ size: 26, weight: "bold" }), foregroundStyle(props.colors.onSurface)]}>
        {props.headline}
      </Text>
      <Spacer />
      <HStack
        spacing={6}
        modifiers={[
          frame({ maxWidth: 400, minHeight: 44 }),
          background(props.colors.primary),
          cornerRadius(16),
        ]}
      >
        <Image systemName="play.fill" size={13} color={props.colors.onPrimary} />
        <Text modifiers={[font({ size: 15, weight: "bold" }), foregroundStyle(props.colors.onPrimary)]}>
          {props.startLabel}
        </Text>
      </HStack>
    </VStack>
  );
}

export function createIosWidgetService(): WidgetService {
  const widget = createWidget(WIDGET_NAME, StartRideLayout);
  return {
    async updateContent(content) {
      // The second entry resets the distance at the end of the week, without the app running.
      const entryTimesMs = content.expiry ? [Date.now(), content.expiry.timeMs] : [Date.now()];
      widget.updateTimeline(
        entryTimesMs.map((timeMs) => ({
          date: new Date(timeMs),
          props: { ...getWidgetTexts(content, timeMs), url: APP_START_URL, colors: PALETTES.dark },
        })),
      );
    },
  };
}

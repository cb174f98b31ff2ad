import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  monospacedDigit,
  padding,
} from "@expo/ui/swift-ui/modifiers";
import { APP_SCHEME } from "@kickwatt/core/links/startLink";
import { MAX_RIDE_DURATION_MS } from "@kickwatt/core/ride/thresholds";
import { createLiveActivity, type LiveActivityEnvironment } from "expo-widgets";
import type { ReactNode } from "react";
import { AppState } from "react-native";
import type { LockScreen, LockScreenContent, LockScreenMetric } from "../src/ports/LockScreen";
import { PALETTES, type Palette } from "../src/theme/tokens";

const ACTIVITY_NAME = "RunningRide";
const RIDE_URL = `${APP_SCHEME}://ride`;
/** The rider has switched Live Activities off. */
const DISABLED_ERROR_CODE = "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED";

interface LayoutProps extends LockScreenContent {
  timerEndMs: number;
  colors: Palette;
}

/** Babel turns this function into a string for the widget extension, so it can use only its props and @expo/ui. */
function RunningRideLayout(props: LayoutProps, environment: LiveActivityEnvironment) {
  "widget";
  const colors = props.colors;
  const statusColor = colors[environment.isStale ? "error" : props.status.tone];
  const figureStyle = [
    font({ size: 26, weight: "bold" }),
    monospacedDigit(),
    foregroundStyle(colors.onSurface),
  ];
  const captionStyle = [font({ size: 12 }), foregroundStyle(colors.onSurfaceVariant)];
  const labelFont = font({ size: 15, weight: "semibold" });

  const renderIcon = () => <Image systemName="bolt.fill" size={15} color={statusColor} />;
  const renderStatus = () => (
    <Text modifiers={[labelFont, foregroundStyle(statusColor)]}>
      {environment.isStale ? props.expiry.label : props.status.label}
    </Text>
  );
  const renderColumn = (label: string, figure: ReactNode) => (
    <VStack alignment="leading" spacing={0} modifiers={[frame({ maxWidth: 400, alignment: "leading" })]}>
      {figure}
      <Text modifiers={captionStyle}>{label}</Text>
    </VStack>
  );
  const renderMetric = (metric: LockScreenMetric) =>
    renderColumn(
      metric.label,
      <HStack alignment="firstTextBaseline" spacing={3}>
        <Text modifiers={figureStyle}>{metric.value}</Text>
        <Text modifiers={captionStyle}>{metric.unit}</Text>
      </HStack>,
    );
  const renderTimer = () =>
    renderColumn(
      props.elapsedTime.label,
      <Text
        timerInterval={{ lower: new Date(props.timerStartMs), upper: new Date(props.timerEndMs) }}
        countsDown={false}
        modifiers={figureStyle}
      />,
    );
  const renderMetrics = () => (
    <HStack>
      {renderMetric(props.distance)}
      {environment.isStale ? renderMetric(props.elapsedTime) : renderTimer()}
      {renderMetric(props.averageSpeed)}
    </HStack>
  );

  return {
    banner: (
      <VStack spacing={10} modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}>
        <HStack spacing={8}>
          {renderIcon()}
          <Text modifiers={[labelFont, foregroundStyle(colors.onSurface)]}>Kickwatt</Text>
          <Spacer />
          {renderStatus()}
        </HStack>
        {renderMetrics()}
      </VStack>
    ),
    minimal: renderIcon(),
    compactLeading: renderIcon(),
    compactTrailing: (
      <Text modifiers={[labelFont, monospacedDigit(), foregroundStyle(statusColor)]}>
        {`${props.distance.value} ${props.distance.unit}`}
      </Text>
    ),
    expandedCenter: renderStatus(),
    expandedBottom: renderMetrics(),
  };
}

/** A Live Activity. It adopts the one that an earlier process started. */
export function createIosLockScreen(): LockScreen {
  const activities = createLiveActivity(ACTIVITY_NAME, RunningRideLayout);

  function startActivity(props: LayoutProps, staleDate: Date): void {
    try {
      activities.start(props, RIDE_URL, staleDate);
    } catch (error) {
      const isDisabled = error instanceof Error && "code" in error && error.code === DISABLED_ERROR_CODE;
      if (!isDisabled) throw error;
    }
  }

  return {
    async showRide(content) {
      const timerEndMs = content.timerStartMs + MAX_RIDE_DURATION_MS;
      const props = { ...content, timerEndMs, colors: PALETTES.dark };
      const staleDate = new Date(content.expiry.timeMs);
      const [activity] = activities.getInstances();
      if (activity) return activity.update(props, staleDate);
      // iOS starts a Live Activity only in the foreground.
      if (AppState.currentState === "active") startActivity(props, staleDate);
    },

    async removeRide() {
      await Promise.all(activities.getInstances().map((activity) => activity.end("immediate")));
    },
  };
}

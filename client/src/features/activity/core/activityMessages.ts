import { MAX_NAMED_GIVER_COUNT, type ActivityEvent, type VoltsItem } from "@kickwatt/core/schemas/activity";
import type { TFunction } from "i18next";
import type { NotificationKind } from "../../../services/settings/settings";

const BOLD_TAG_PATTERN = /<\/?b>/;
const NO_BREAK_SPACE = "\u00a0";

interface MessageFormatters {
  t: TFunction<"activity">;
  formatDistanceLabel: (distanceM: number) => string;
}

export function stripMarkup(markup: string): string {
  return markup.split(BOLD_TAG_PATTERN).join("");
}

/** "<b>mara</b>, <b>jonas</b> and 2 others gave your 8.4 km ride a volt". */
export function formatVoltsMarkup(
  { giverHandles, voltCount, distanceM }: Pick<VoltsItem, "giverHandles" | "voltCount" | "distanceM">,
  { t, formatDistanceLabel }: MessageFormatters,
): string {
  const [first, second] = giverHandles;
  const values = { first, second, distance: formatDistanceLabel(distanceM).replace(" ", NO_BREAK_SPACE) };
  if (second === undefined) return t("voltFromOne", values);
  const otherCount = voltCount - MAX_NAMED_GIVER_COUNT;
  return otherCount > 0 ? t("voltFromMany", { ...values, count: otherCount }) : t("voltFromTwo", values);
}

export interface Announcement {
  kind: "volts" | "follows";
  message: string;
  /** The route that a tap on the toast opens. */
  path: string;
}

/**
 * Summarizes events, newest first, in one toast that leads with the volts.
 * Returns null when every event is muted or a badge, which has its own celebration.
 */
export function createAnnouncement(
  events: ActivityEvent[],
  mutedKinds: NotificationKind[],
  formatters: MessageFormatters,
): Announcement | null {
  const { t } = formatters;
  const volts = mutedKinds.includes("volts") ? [] : events.filter((event) => event.kind === "volt");
  const follows = mutedKinds.includes("follows")
    ? []
    : events.filter((event) => event.kind !== "volt" && event.kind !== "badge");

  function formatMessage(markup: string, omittedCount: number): string {
    const message = stripMarkup(markup);
    return omittedCount > 0 ? t("toast.withMore", { message, count: omittedCount }) : message;
  }

  const [latestVolt] = volts;
  if (latestVolt) {
    const { rideId, distanceM } = latestVolt;
    const voltCount = volts.length;
    const isSingleRide = volts.every((volt) => volt.rideId === rideId);
    const markup = isSingleRide
      ? formatVoltsMarkup(
          { giverHandles: volts.map(({ handle }) => handle), voltCount, distanceM },
          formatters,
        )
      : t("toast.voltsOnRides", { voltCount });
    const path = isSingleRide && follows.length === 0 ? `/rides/${rideId}` : "/activity";
    return { kind: "volts", message: formatMessage(markup, follows.length), path };
  }

  const [latestFollow] = follows;
  if (!latestFollow) return null;
  const markup = t(latestFollow.kind, { handle: latestFollow.handle });
  return { kind: "follows", message: formatMessage(markup, follows.length - 1), path: "/activity" };
}

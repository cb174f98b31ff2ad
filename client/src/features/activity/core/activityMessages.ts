import type { ActivityEvent, VoltsItem } from "@kickwatt/core/schemas/activity";
import type { TFunction } from "i18next";
import type { NotificationKind } from "../../../services/settings/settings";

// Markup is a translated sentence with <b> tags. Of users' text it holds only handles, which cannot form a tag.

const BOLD_TAG_PATTERN = /<\/?b>/;

interface MessageFormatters {
  t: TFunction<"activity">;
  formatDistanceLabel: (distanceM: number) => string;
  formatRideTitle: (title: string | null, startedAt: string) => string;
}

/** The parts at odd indexes are bold. */
export function splitMarkup(markup: string): string[] {
  return markup.split(BOLD_TAG_PATTERN);
}

export function stripMarkup(markup: string): string {
  return splitMarkup(markup).join("");
}

/** "<b>mara</b> and 2 others gave you volts". */
export function formatVoltsMarkup(
  { giverHandles: [first, second], voltCount }: Pick<VoltsItem, "giverHandles" | "voltCount">,
  t: TFunction<"activity">,
): string {
  if (second === undefined) return t("voltFromOne", { first });
  return voltCount > 2
    ? t("voltFromMany", { first, otherCount: voltCount - 1 })
    : t("voltFromTwo", { first, second });
}

export interface Announcement {
  /** The rider of the leading event. */
  handle: string;
  /** The ride of the leading event, if that is a volt. */
  voltedRideId: string | null;
  markup: string;
  /** Plain text, which may hold a ride's title. */
  detail: string;
  /** The route that a tap opens. */
  path: string;
}

/**
 * Summarizes events, newest first, in one announcement that leads with the volts.
 * Returns null when every event is muted or a badge, which has its own celebration.
 */
export function createAnnouncement(
  events: ActivityEvent[],
  mutedKinds: NotificationKind[],
  { t, formatDistanceLabel, formatRideTitle }: MessageFormatters,
): Announcement | null {
  const volts = mutedKinds.includes("volts") ? [] : events.filter((event) => event.kind === "volt");
  const follows = mutedKinds.includes("follows")
    ? []
    : events.filter((event) => event.kind !== "volt" && event.kind !== "badge");
  const eventCount = volts.length + follows.length;

  const [latestVolt] = volts;
  if (latestVolt) {
    const { handle, rideId, title, startedAt, distanceM } = latestVolt;
    const giverHandles = volts.filter((volt) => volt.rideId === rideId).map((volt) => volt.handle);
    const otherCount = eventCount - giverHandles.length;
    const suffix = otherCount > 0 ? t("moreUpdates", { count: otherCount }) : formatDistanceLabel(distanceM);
    return {
      handle,
      voltedRideId: rideId,
      markup: formatVoltsMarkup({ giverHandles, voltCount: giverHandles.length }, t),
      detail: `${formatRideTitle(title, startedAt)} · ${suffix}`,
      path: otherCount > 0 ? "/activity" : `/rides/${rideId}`,
    };
  }

  const [latestFollow] = follows;
  if (!latestFollow) return null;
  const { kind, handle } = latestFollow;
  const detail = eventCount > 1 ? t("moreUpdates", { count: eventCount - 1 }) : "";
  return { handle, voltedRideId: null, markup: t(`${kind}.sentence`, { handle }), detail, path: "/activity" };
}

import { changeLanguage, getFixedT } from "i18next";
import { createQuantityFormatters } from "../../format/quantities";
import { resolveLanguage } from "../../i18n/initializeI18n";
import type { PushService } from "../../ports/PushService";
import type { RiderServices } from "../../services/useRider";
import { formatRideTitle } from "../../services/useRideTitleFormatter";
import { fetchUnreadActivity } from "./api/activity";
import { claimNewEvents } from "./claimNewEvents";
import { createAnnouncement, stripMarkup } from "./core/activityMessages";

/** The background task: posts one notification for the unread events that nothing has announced yet. */
export async function notifyUnreadActivity(
  { profileId, api, profileStore, settingsStore }: RiderServices,
  push: PushService,
): Promise<void> {
  if ((await push.getPermission()) !== "granted") return;
  const newEvents = await claimNewEvents(profileId, (await fetchUnreadActivity(api)).events);

  // In a headless start no component has applied the language setting.
  const settings = settingsStore.getState();
  const language = resolveLanguage(settings.language);
  await changeLanguage(language);
  const announcement = createAnnouncement(newEvents, settings.mutedNotifications, {
    t: getFixedT(language, "activity"),
    formatDistanceLabel: createQuantityFormatters(profileStore.getState().units, language)
      .formatDistanceLabel,
    formatRideTitle,
  });
  if (!announcement) return;

  const { markup, detail, path } = announcement;
  await push.schedule({ id: "activity", title: stripMarkup(markup), body: detail, fireAtMs: 0, path });
}

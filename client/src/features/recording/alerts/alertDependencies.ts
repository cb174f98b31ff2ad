import type { Language } from "@kickwatt/core/schemas/auth";
import { resolveLanguage } from "../../../i18n/initializeI18n";
import type { RiderServices } from "../../../services/useRider";
import type { SharedServices } from "../../../services/useServices";
import type { RideRecorder } from "../RideRecorder";

/** What each service of this directory needs besides its own ports. They all run with no component mounted. */
export interface AlertDependencies
  extends
    Pick<SharedServices, "getNowMs" | "crashReporter">,
    Pick<RiderServices, "profileId" | "settingsStore" | "profileStore"> {
  recorder: RideRecorder;
}

/** In a headless start no component has applied the language setting. */
export function getRiderLanguage({ settingsStore }: AlertDependencies): Language {
  return resolveLanguage(settingsStore.getState().language);
}

import type { TFunction } from "i18next";
import type { AutoFinishNotice } from "../../../services/localRides/localRide";

export function getAutoFinishTexts(t: TFunction<"recording">, { rideId, reason }: AutoFinishNotice) {
  return rideId === null
    ? { title: t("autoDiscarded.title"), message: t("autoDiscarded.message") }
    : { title: t("autoFinished.title"), message: t(`autoFinished.${reason}`) };
}

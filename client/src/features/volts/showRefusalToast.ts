import { t } from "i18next";
import ZapOff from "lucide-react-native/icons/zap-off";
import { hasErrorCode, type ResponseError } from "../../api/ApiClient";
import { getErrorMessage } from "../../api/errorMessages";
import { showToast } from "../../components/showToast";
import type { VoltIntent } from "./core/voltState";

export function showRefusalToast({ hasVolted, ownerHandle }: VoltIntent, error: ResponseError): void {
  const reason = hasErrorCode(error, "not_found")
    ? t("refusal.rideUnavailable", { ns: "volts" })
    : getErrorMessage(error);
  const message = t(hasVolted ? "refusal.give" : "refusal.takeBack", {
    ns: "volts",
    handle: ownerHandle,
    reason,
  });
  showToast(message, { icon: ZapOff, tone: "error" });
}

import { useTranslation } from "react-i18next";
import { SPEED_UNITS } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import type { ColorToken } from "../../../theme/tokens";
import { useAttentionTone } from "./useAttentionTone";
import { useLiveRide } from "./useLiveRide";

/** The current speed as every view shows it. */
export function useSpeedReadout() {
  const { t } = useTranslation("recording");
  const { units, formatSpeed } = useFormatters();
  const speed = useLiveRide(({ speedKmh }) => (speedKmh === null ? null : formatSpeed(speedKmh, 0).value));
  const unit = SPEED_UNITS[units];
  const plainTone: ColorToken = speed === null ? "onSurfaceVariant" : "onSurface";
  return {
    text: speed ?? "– –",
    hasThreeDigits: speed !== null && speed.length > 2,
    unit,
    plainTone,
    tone: useAttentionTone() ?? plainTone,
    accessibilityLabel: speed === null ? t("speedUnknown") : t("speed", { speed, unit }),
  };
}

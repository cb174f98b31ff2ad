import Mountain from "lucide-react-native/icons/mountain";
import { useTranslation } from "react-i18next";
import { joinQuantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { IconCaption } from "./IconCaption";

/** The climb of a ride that has no elevation chart. */
export function ClimbCaption({ elevGainM }: { elevGainM: number }) {
  const { t } = useTranslation("rides");
  const climb = joinQuantity(useFormatters().formatElevation(elevGainM));
  return <IconCaption icon={Mountain} text={t("elevation.climb", { climb })} />;
}

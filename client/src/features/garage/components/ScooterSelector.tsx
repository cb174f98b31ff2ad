import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { METRES_PER_UNIT } from "@kickwatt/core/units/conversions";
import ScooterIcon from "lucide-react-native/icons/scooter";
import { ListRow } from "../../../components/ListRow";
import { useFormatters } from "../../../format/useFormatters";
import { useTheme } from "../../../theme/useTheme";
import { getScooterNames } from "../core/scooterNames";

/** The scooter for the next ride, on Home. */
export function ScooterSelector({ scooter }: { scooter: Scooter }) {
  const { colors } = useTheme();
  const { formatDistanceLabel } = useFormatters();
  const { title, subtitle } = getScooterNames(scooter);
  return (
    <ListRow
      leading={<ScooterIcon size={34} color={colors.primary} />}
      title={title}
      subtitle={`${subtitle} · ${formatDistanceLabel(scooter.totalDistanceKm * METRES_PER_UNIT.km)}`}
    />
  );
}

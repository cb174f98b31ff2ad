import { isProScope, type LeaderboardFilter } from "@kickwatt/core/schemas/leaderboard";
import Flag from "lucide-react-native/icons/flag";
import Globe from "lucide-react-native/icons/globe";
import MapPin from "lucide-react-native/icons/map-pin";
import Scooter from "lucide-react-native/icons/scooter";
import { useTranslation } from "react-i18next";
import { openPaywall } from "../../../services/pro/openPaywall";
import { useIsPro } from "../../../services/pro/useIsPro";
import { useProfile } from "../../../services/useRider";
import { useScooterNames } from "../../garage/hooks/useScooterNames";
import { useOwnModels } from "../hooks/useOwnModels";
import { FilterSelect } from "./FilterSelect";

const SCOPE_ICONS = { city: MapPin, world: Globe, country: Flag, model: Scooter };

type ScopeSelection = Pick<LeaderboardFilter, "scope" | "modelId">;

interface ScopeSelectProps {
  selection: ScopeSelection;
  onChange: (selection: ScopeSelection) => void;
}

/** Offers the city, the world, the country and each model in the rider's garage. */
export function ScopeSelect({ selection, onChange }: ScopeSelectProps) {
  const { t } = useTranslation("leaderboards");
  const { city } = useProfile();
  const isPro = useIsPro();
  const { getModelNames } = useScooterNames();
  const models = useOwnModels();

  const createOption = ({ scope, modelId }: ScopeSelection, modelName: string = t("unknownModel")) => ({
    scope,
    modelId,
    value: modelId ?? scope,
    icon: SCOPE_ICONS[scope],
    label: t(`scopes.${scope}.label`, { city, model: modelName }),
    description: t(`scopes.${scope}.description`),
    isLocked: isProScope(scope) && !isPro,
  });
  const modelOptions = models.map((model) =>
    createOption({ scope: "model", modelId: model.id }, getModelNames(model).title),
  );

  return (
    <FilterSelect
      title={t("scope")}
      options={[
        createOption({ scope: "city" }),
        createOption({ scope: "world" }),
        createOption({ scope: "country" }),
        ...(modelOptions.length > 0 ? modelOptions : [createOption({ scope: "model" })]),
      ]}
      value={selection.modelId ?? selection.scope}
      onSelect={({ scope, modelId, isLocked }) =>
        isLocked ? openPaywall("extendedLeaderboards") : onChange({ scope, modelId })
      }
    />
  );
}

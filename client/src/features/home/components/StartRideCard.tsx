import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import ScooterIcon from "lucide-react-native/icons/scooter";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";
import { ScooterSelector } from "../../garage/components/ScooterSelector";
import { useSelectedScooter } from "../../garage/hooks/useSelectedScooter";
import { useIsRideRunning } from "../../recording/hooks/useLiveRide";
import { useStartRide } from "../../recording/hooks/useStartRide";

export function StartRideCard() {
  const { t } = useTranslation("home");
  const scooter = useSelectedScooter();
  const isRideRunning = useIsRideRunning();
  const startRide = useStartRide();

  if (!scooter) {
    return (
      <Card className="gap-3">
        <ListRow
          leading={<HexagonIcon icon={ScooterIcon} size={48} />}
          title={t("noScooter.title")}
          subtitle={t("noScooter.message")}
        />
        <Button
          size="large"
          icon={Plus}
          label={t("noScooter.action")}
          onPress={() => router.push("/add-scooter")}
        />
      </Card>
    );
  }

  return (
    <Card className="gap-2 pt-2.5">
      <ScooterSelector scooter={scooter} />
      <Button
        size="large"
        icon={Play}
        isIconFilled
        label={t(isRideRunning ? "backToRide" : "startRide")}
        onPress={() => startRide.mutate(scooter.id)}
        isLoading={startRide.isPending}
      />
    </Card>
  );
}

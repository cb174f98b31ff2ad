import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { MissingRecordScreen } from "../../../components/MissingRecordScreen";
import { useScooters, useUpdateScooter } from "../api/scooters";
import { ScooterForm } from "../components/ScooterForm";

export function EditScooterScreen() {
  const { t } = useTranslation(["garage", "common"]);
  const { scooterId } = useLocalSearchParams<{ scooterId: string }>();
  const query = useScooters();
  const updateScooter = useUpdateScooter(scooterId);
  const scooter = query.data?.find(({ id }) => id === scooterId);

  if (!scooter) {
    return (
      <MissingRecordScreen
        navigation="close"
        title={t("editTitle")}
        query={query}
        notFoundTitle={t("notFound")}
      />
    );
  }
  return (
    <ScooterForm
      title={t("editTitle")}
      submitLabel={t("common:save")}
      scooter={scooter}
      onSubmit={(_request, changes) => updateScooter.mutate(changes)}
      mutation={updateScooter}
    />
  );
}

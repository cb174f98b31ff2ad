import { useFocusEffect } from "expo-router";
import Play from "lucide-react-native/icons/play";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../../components/EmptyState";
import { ErrorState } from "../../../../components/ErrorState";
import { useStartRide } from "../../hooks/useStartRide";

/** Starts a ride once its screen is in front, and replaces that screen with the ride or with the missing step. */
export function AutomaticStart({ scooterId }: { scooterId: string | null }) {
  const { t } = useTranslation("entryPoints");
  const { mutate, error } = useStartRide("replace");
  const startRide = useCallback(() => mutate(scooterId), [mutate, scooterId]);
  useFocusEffect(startRide);

  return error ? (
    <ErrorState error={error} onRetry={startRide} />
  ) : (
    <EmptyState icon={Play} title={t("startLink.starting")} />
  );
}

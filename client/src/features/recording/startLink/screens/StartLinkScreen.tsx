import { router, useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Nfc from "lucide-react-native/icons/nfc";
import Play from "lucide-react-native/icons/play";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../../components/EmptyState";
import { ErrorState } from "../../../../components/ErrorState";
import { Screen } from "../../../../components/Screen";
import { ScreenHeader } from "../../../../components/ScreenHeader";
import { ScrollContent } from "../../../../components/ScrollContent";
import { Skeleton } from "../../../../components/Skeleton";
import { openPaywall } from "../../../../services/pro/openPaywall";
import { useScooters } from "../../../garage/api/scooters";
import { useScooterNames } from "../../../garage/hooks/useScooterNames";
import { useSelectedScooter } from "../../../garage/hooks/useSelectedScooter";
import { useIsRideRunning } from "../../hooks/useLiveRide";
import { AutomaticStart } from "../components/AutomaticStart";

function StartLinkContent({ scooterId }: { scooterId: string | undefined }) {
  const { t } = useTranslation("entryPoints", { keyPrefix: "startLink" });
  const { getScooterNames } = useScooterNames();
  const scooters = useScooters();
  const selectedScooter = useSelectedScooter();
  const scooter = scooterId ? scooters.data?.find(({ id }) => id === scooterId) : selectedScooter;

  // A cached scooter starts at once. Any refusal waits for the refetch, since the cache may be outdated.
  if (scooter?.active) return <AutomaticStart scooterId={scooter.id} />;
  if (scooters.isFetching) return <Skeleton heights={[240]} />;
  if (scooters.error && !scooters.data) {
    return <ErrorState error={scooters.error} onRetry={scooters.refetch} />;
  }
  if (!scooterId) return <AutomaticStart scooterId={null} />;

  if (!scooter) {
    return (
      <EmptyState
        icon={Nfc}
        tone="warning"
        title={t("unknownScooter.title")}
        message={t("unknownScooter.message")}
        action={{ label: t("unknownScooter.action"), onPress: () => router.replace("/garage") }}
      />
    );
  }
  return (
    <EmptyState
      icon={Lock}
      tone="volt"
      title={t("readOnly.title", { name: getScooterNames(scooter).title })}
      message={t("readOnly.message")}
      action={{ label: t("readOnly.action"), onPress: () => openPaywall("multipleScooters") }}
    />
  );
}

/** Opened by the widgets, the quick settings tile and NFC stickers. A link that waited for sign-in has confirm set. */
export function StartLinkScreen() {
  const { t } = useTranslation(["entryPoints", "auth"]);
  const { scooter: scooterId, confirm } = useLocalSearchParams<{ scooter?: string; confirm?: string }>();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const needsConfirmation = confirm !== undefined && !isConfirmed;
  const [wasRideRunning] = useState(useIsRideRunning());

  useEffect(() => {
    if (wasRideRunning) router.dismissTo("/ride");
  }, [wasRideRunning]);

  return (
    <Screen>
      <ScreenHeader navigation="close" title={t("startLink.title")} />
      <ScrollContent>
        {!wasRideRunning && needsConfirmation && (
          <EmptyState
            icon={Play}
            title={t("auth:deferredLink.confirmStart.title")}
            message={t("auth:deferredLink.confirmStart.message")}
            action={{
              label: t("auth:deferredLink.confirmStart.action"),
              onPress: () => setIsConfirmed(true),
            }}
          />
        )}
        {!wasRideRunning && !needsConfirmation && <StartLinkContent scooterId={scooterId} />}
      </ScrollContent>
    </Screen>
  );
}

import { useLocalSearchParams } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Radar from "lucide-react-native/icons/radar";
import Timer from "lucide-react-native/icons/timer";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { showErrorToast } from "../../../components/showToast";
import { useContentPadding } from "../../../components/useContentPadding";
import { useServices } from "../../../services/useServices";
import { navigateBack } from "../../../components/navigateBack";
import { useLocationAccess } from "../api/locationAccess";
import { useStartRide } from "../hooks/useStartRide";

const ACCESS_ICONS = { undetermined: MapPin, denied: MapPinOff, approximate: Radar, servicesOff: LocateOff };

/** Explains why a ride needs location, and starts the ride as soon as access is granted. */
export function LocationAccessScreen() {
  const { t } = useTranslation("recording", { keyPrefix: "locationAccess" });
  const { scooterId } = useLocalSearchParams<{ scooterId?: string }>();
  const { location } = useServices();
  const padding = useContentPadding();
  const { access, requestAccess } = useLocationAccess();
  const { mutate: startRide } = useStartRide("replace");

  useEffect(() => {
    // With access this screen has nothing to show, so a failed start returns to the Start button.
    if (access === "granted") startRide(scooterId ?? null, { onError: navigateBack });
  }, [access, scooterId, startRide]);

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      {access && access !== "granted" && (
        <View className="flex-1 gap-3" style={padding}>
          <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
            <EmptyState
              icon={ACCESS_ICONS[access]}
              tone={access === "undetermined" ? "primary" : "warning"}
              title={t(`${access}.title`)}
              message={t(`${access}.message`)}
            />
            <Card className="gap-1">
              <ListRow
                icon={Timer}
                title={t("onlyWhileRiding.title")}
                subtitle={t("onlyWhileRiding.message")}
              />
              <ListRow icon={EyeOff} title={t("privateRoutes.title")} subtitle={t("privateRoutes.message")} />
            </Card>
          </ScrollView>
          {access === "undetermined" ? (
            <Button label={t("request")} onPress={requestAccess} />
          ) : (
            <Button
              label={t("openSettings")}
              onPress={() => location.openSettings(access).catch(showErrorToast)}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

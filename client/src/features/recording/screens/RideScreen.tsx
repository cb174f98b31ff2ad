import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Screen } from "../../../components/Screen";
import { useSetting } from "../../../services/settings/useSetting";
import { ThemeOverride } from "../../../theme/ThemeProvider";
import { NoRideState } from "../components/NoRideState";
import { RideDashboard } from "../components/RideDashboard";
import { MinimizeButton } from "../components/RideHeader";
import { useEndRide } from "../hooks/useEndRide";
import { useIsRideRunning } from "../hooks/useLiveRide";

export function RideScreen() {
  const isFocused = useIsFocused();
  const isRideRunning = useIsRideRunning();
  const [isLight] = useSetting("isRideScreenLight");
  const { save, discard, isEnding } = useEndRide();
  return (
    <ThemeOverride themeName={isLight ? "light" : null}>
      {isLight && isFocused && <StatusBar style="dark" />}
      <Screen>
        {isRideRunning && <RideDashboard save={save} discard={discard} />}
        {!isRideRunning && !isEnding && (
          <SafeAreaView style={{ flex: 1 }}>
            <ScrollView contentContainerStyle={{ flexGrow: 1, padding: 16, paddingTop: 8 }}>
              <MinimizeButton />
              <NoRideState />
            </ScrollView>
          </SafeAreaView>
        )}
      </Screen>
    </ThemeOverride>
  );
}

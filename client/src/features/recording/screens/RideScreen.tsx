import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Screen } from "../../../components/Screen";
import { NoRideState } from "../components/NoRideState";
import { RideDashboard } from "../components/RideDashboard";
import { RideHeader } from "../components/RideHeader";
import { useEndRide } from "../hooks/useEndRide";
import { useIsRideRunning } from "../hooks/useLiveRide";

export function RideScreen() {
  const isRideRunning = useIsRideRunning();
  const { save, discard, isEnding } = useEndRide();
  return (
    <Screen>
      <SafeAreaView style={{ flex: 1 }}>
        {isRideRunning && <RideDashboard save={save} discard={discard} />}
        {!isRideRunning && !isEnding && (
          <ScrollView contentContainerStyle={{ flexGrow: 1, padding: 16 }}>
            <RideHeader />
            <NoRideState />
          </ScrollView>
        )}
      </SafeAreaView>
    </Screen>
  );
}

import type { LocationAccess } from "@kickwatt/client/src/ports/LocationService";
import { HOUR_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import { reloadAppAsync } from "expo";
import { useStore } from "zustand";
import type { DevTools } from "../../entry/DevTools";
import { simulateReturnToForeground } from "../../fakes/simulateForeground";
import { PanelButton, PanelChoice, PanelRow, PanelSection, PanelText } from "../controls";

export function DeviceSection({ fakes: { network, location, haptics, crashReporter }, simulator }: DevTools) {
  const isStorageFull = useStore(simulator.store, (state) => state.isStorageFull);
  const { lastEffect } = useStore(haptics.store);
  const { isOnline } = useStore(network.store);
  const { access, promptAnswer } = useStore(location.store);
  const { errors } = useStore(crashReporter.store);

  function changeAccess(value: LocationAccess) {
    location.store.setState({ access: value });
    simulateReturnToForeground();
  }

  return (
    <PanelSection title="Device">
      <PanelRow>
        <PanelButton
          label="Airplane mode"
          isSelected={!isOnline}
          onPress={() => network.store.setState({ isOnline: !isOnline })}
        />
        <PanelButton
          label="Storage full"
          isSelected={isStorageFull}
          onPress={() => simulator.store.setState({ isStorageFull: !isStorageFull })}
        />
        <PanelButton label="Process death" onPress={() => reloadAppAsync()} />
        <PanelButton label="Clock −1 min" onPress={() => simulator.shiftClock(-MINUTE_MS)} />
        <PanelButton label="Clock +1 h" onPress={() => simulator.shiftClock(HOUR_MS)} />
      </PanelRow>
      <PanelText>{`Last haptic effect: ${lastEffect ?? "none"} (${haptics.playedEffects.length} played)`}</PanelText>
      <PanelChoice
        label="Location access"
        options={["granted", "undetermined", "denied", "approximate", "servicesOff"]}
        value={access}
        onChange={changeAccess}
      />
      <PanelChoice
        label="Answer to the location prompt"
        options={["granted", "denied", "approximate"]}
        value={promptAnswer}
        onChange={(value) => location.store.setState({ promptAnswer: value })}
      />
      {errors.length > 0 && (
        <PanelText>{`Reported errors: ${errors.length}. Last: ${String(errors.at(-1))}`}</PanelText>
      )}
    </PanelSection>
  );
}

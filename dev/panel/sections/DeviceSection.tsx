import type { LocationAccess } from "@kickwatt/client/src/ports/LocationService";
import { useStore } from "zustand";
import type { DevTools } from "../../entry/DevTools";
import { simulateReturnToForeground } from "../../fakes/simulateForeground";
import { PanelButton, PanelChoice, PanelRow, PanelSection, PanelText } from "../controls";

export function DeviceSection({ fakes: { network, location, crashReporter } }: DevTools) {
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
      </PanelRow>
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

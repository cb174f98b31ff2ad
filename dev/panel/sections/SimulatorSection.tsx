import { useStore } from "zustand";
import type { DevTools } from "../../entry/DevTools";
import { GPS_SIGNALS, SCENARIOS } from "../../simulator/scenarios";
import { PanelButton, PanelChoice, PanelRow, PanelSection, PanelText } from "../controls";
import { PanelSlider } from "../PanelSlider";

const MAX_SLIDER_SPEED_KMH = 60;
const SKIP_MINUTES = [1, 10];

export function SimulatorSection({ simulator, services: { recorder } }: DevTools) {
  const { speedKmh, signal } = useStore(simulator.store);

  async function accelerateWhilePaused() {
    await recorder.setManuallyPaused(true);
    await simulator.playScenario([
      { seconds: 6, speedKmh: 0 },
      { seconds: 10, speedKmh: 20 },
    ]);
  }

  return (
    <PanelSection title="Ride simulator">
      <PanelText>{`Target speed: ${Math.round(speedKmh)} km/h`}</PanelText>
      <PanelSlider
        label="Target speed"
        value={speedKmh}
        max={MAX_SLIDER_SPEED_KMH}
        onChange={(value) => simulator.setTargetSpeed(value)}
      />
      <PanelRow>
        <PanelButton label="Stand still" onPress={() => simulator.setTargetSpeed(0)} />
        {SKIP_MINUTES.map((minutes) => (
          <PanelButton
            key={minutes}
            label={`Skip ${minutes} min`}
            onPress={() => simulator.fastForward(minutes * 60)}
          />
        ))}
      </PanelRow>
      <PanelChoice
        label="GPS signal"
        options={GPS_SIGNALS}
        value={signal}
        onChange={(value) => simulator.store.setState({ signal: value })}
      />
      <PanelText>Scenarios</PanelText>
      <PanelRow>
        {Object.entries(SCENARIOS).map(([label, steps]) => (
          <PanelButton key={label} label={label} onPress={() => simulator.playScenario(steps)} />
        ))}
        <PanelButton label="Ride while paused" onPress={accelerateWhilePaused} />
      </PanelRow>
    </PanelSection>
  );
}

import type { NotificationPermission } from "@kickwatt/client/src/ports/PushService";
import { useStore } from "zustand";
import type { DevTools } from "../../entry/DevTools";
import { simulateReturnToForeground } from "../../fakes/simulateForeground";
import { PanelButton, PanelChoice, PanelRow, PanelSection, PanelText } from "../controls";

export function NotificationSection({ fakes: { push, backgroundTask } }: DevTools) {
  const { permission, tokens, reminders } = useStore(push.store);

  function changePermission(value: NotificationPermission) {
    push.store.setState({ permission: value });
    simulateReturnToForeground();
  }

  return (
    <PanelSection title="Notifications">
      <PanelChoice
        label="Permission"
        options={["granted", "undetermined", "denied"]}
        value={permission}
        onChange={changePermission}
      />
      <PanelText>{`Token: ${tokens.at(-1) ?? "not registered"}`}</PanelText>
      <PanelRow>
        <PanelButton label="Run the background task" onPress={() => backgroundTask.runTask()} />
      </PanelRow>
      {reminders.map(({ id, title, fireAtMs, path }) => (
        <PanelRow key={id}>
          <PanelButton label="Tap" onPress={() => push.messages.emitEvent({ path, isOpened: true })} />
          <PanelText>{`${title}, ${new Date(fireAtMs).toLocaleString()}`}</PanelText>
        </PanelRow>
      ))}
    </PanelSection>
  );
}

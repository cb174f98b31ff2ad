import { feedKeys } from "@kickwatt/client/src/features/feed/api/feed";
import { useState } from "react";
import { z } from "zod";
import type { DevTools } from "../../entry/DevTools";
import { PanelButton, PanelRow, PanelSection, PanelText } from "../controls";

const actionResponseSchema = z.object({
  action: z.object({ handle: z.string(), rideId: z.string() }).nullable(),
});

export function FriendSection({ services, fakes }: DevTools) {
  const [resultText, setResultText] = useState("");

  function getRider() {
    const session = services.session.store.getState();
    if (session.status !== "signedIn") throw new Error("No rider is signed in");
    return session.rider;
  }

  async function requestAction(path: string) {
    return (await getRider().api.sendRequest(actionResponseSchema, { method: "POST", path })).action;
  }

  async function finishRide() {
    const action = await requestAction("/dev/friends/rides");
    if (!action) {
      return setResultText("Nobody in your feed is free to ride. Follow a demo rider, such as mara.");
    }
    setResultText(`${action.handle} finished a ride.`);
    await getRider().queryClient.invalidateQueries({ queryKey: feedKeys.feed });
  }

  async function giveVolt() {
    const action = await requestAction("/dev/friends/volts");
    if (!action) {
      return setResultText(
        "No demo rider sees a ride of yours to give a volt. Finish a ride and make your profile public.",
      );
    }
    setResultText(`${action.handle} gave you a volt.`);
    fakes.push.messages.emitEvent({ path: `/rides/${action.rideId}`, isOpened: false });
  }

  return (
    <PanelSection title="Friends">
      <PanelRow>
        <PanelButton label="A friend finishes a ride" onPress={finishRide} />
        <PanelButton label="A friend gives me a volt" onPress={giveVolt} />
      </PanelRow>
      {resultText ? <PanelText>{resultText}</PanelText> : null}
    </PanelSection>
  );
}

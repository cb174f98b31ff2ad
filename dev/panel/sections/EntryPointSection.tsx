import { getLaunchPath } from "@kickwatt/client/src/features/recording/startLink/core/launchPath";
import { APP_START_URL, createStartLinkPath } from "@kickwatt/core/links/startLink";
import { randomUUID } from "expo-crypto";
import { useStore } from "zustand";
import type { DevTools } from "../../entry/DevTools";
import { PanelButton, PanelChoice, PanelRow, PanelSection, PanelText } from "../controls";

const WRITE_OUTCOMES = [
  "written",
  "readOnly",
  "tooSmall",
  "unsupported",
  "interrupted",
  "cancelled",
] as const;

export function EntryPointSection({ fakes: { links, nfc, widgets }, services, router }: DevTools) {
  const { hardware, outcome, stickerUrl } = useStore(nfc.store);
  const { content } = useStore(widgets.store);
  const openLink = (url: string) => links.openLink(url);
  const replayLink = () => router.navigate(getLaunchPath({ url: APP_START_URL, isReplayed: true }) ?? "/");

  return (
    <PanelSection title="Widget, tile and NFC">
      {content && <PanelText>{`Widget: ${content.caption}, ${content.headline}`}</PanelText>}
      <PanelRow>
        <PanelButton label="Tap widget" onPress={() => openLink(APP_START_URL)} />
        <PanelButton label="Tap tile" onPress={() => openLink(APP_START_URL)} />
        {stickerUrl && <PanelButton label="Tap written sticker" onPress={() => openLink(stickerUrl)} />}
        <PanelButton
          label="Tap a stranger's sticker"
          onPress={() => openLink(`${services.serverUrl}/${createStartLinkPath(randomUUID())}`)}
        />
        <PanelButton label="Replay a link" onPress={replayLink} />
      </PanelRow>
      <PanelChoice
        label="NFC hardware"
        options={["on", "off", "absent"]}
        value={hardware}
        onChange={(value) => nfc.store.setState({ hardware: value })}
      />
      <PanelChoice
        label="Outcome of the next sticker write"
        options={WRITE_OUTCOMES}
        value={outcome}
        onChange={(value) => nfc.store.setState({ outcome: value })}
      />
    </PanelSection>
  );
}

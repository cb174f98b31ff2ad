import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "../../../components/SwitchRow";
import { useSetting } from "../../../services/settings/useSetting";
import { useProfile } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";

/** Switching it on plays a tone, so that the rider can set the volume. */
export function TonesSwitch() {
  const { t } = useTranslation("recording", { keyPrefix: "tones" });
  const { tones, crashReporter } = useServices();
  const { units } = useProfile();
  const [areTonesEnabled, setAreTonesEnabled] = useSetting("areTonesEnabled");

  function changeSetting(isEnabled: boolean) {
    setAreTonesEnabled(isEnabled);
    if (isEnabled) tones.playTone("resume").catch(crashReporter.reportError);
  }

  return (
    <SwitchRow
      icon={Volume2}
      title={t("title")}
      subtitle={t(units)}
      value={areTonesEnabled}
      onChange={changeSetting}
    />
  );
}

import Link from "lucide-react-native/icons/link";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Notice } from "../../../components/Notice";
import { isStartLinkPath } from "../../recording/startLink/core/launchPath";
import { useSessionManager } from "../hooks/useSession";

/** Says why a link did not open. missingStep is what the rider must finish first. */
export function DeferredLinkNotice({ missingStep }: { missingStep: "signIn" | "profile" }) {
  const { t } = useTranslation("auth");
  const { progress } = useSessionManager();
  const path = useStore(progress.store, () => progress.getDeferredLinkPath());
  if (path === null) return null;

  const isStartLink = isStartLinkPath(path);
  return (
    <Notice
      icon={isStartLink ? Play : Link}
      tone="primary"
      message={t(`deferredLink.${missingStep}.${isStartLink ? "start" : "other"}`)}
    />
  );
}

import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { IconButton } from "../../../components/IconButton";
import { OnboardingSteps } from "../../../components/OnboardingSteps";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { showErrorToast } from "../../../components/showToast";
import { DeferredLinkNotice } from "../components/DeferredLinkNotice";
import { OnboardingForm } from "../components/OnboardingForm";
import { useSession, useSessionManager } from "../hooks/useSession";

export function OnboardingScreen() {
  const { t } = useTranslation("auth");
  const session = useSessionManager();
  const state = useSession();
  return (
    <Screen>
      <ScreenHeader navigation="none" title={t("onboarding.title")} leading={<HexagonIcon size={34} />}>
        <IconButton
          icon={LogOut}
          accessibilityLabel={t("onboarding.signOut")}
          onPress={() => session.signOut().catch(showErrorToast)}
        />
      </ScreenHeader>
      <OnboardingSteps currentStep="profile" />
      <ScrollContent gap={20}>
        <DeferredLinkNotice missingStep="profile" />
        {state.status === "onboarding" && <OnboardingForm api={state.api} />}
      </ScrollContent>
    </Screen>
  );
}

import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../../api/ApiClient";
import { OnboardingSteps } from "../../../components/OnboardingSteps";
import { openPaywall } from "../../../services/pro/openPaywall";
import { useAddScooter } from "../api/scooters";
import { ScooterForm } from "../components/ScooterForm";

/** The Garage checks the limit first. The server still refuses when another phone has added a scooter since. */
function openPaywallOnRefusal(error: Error): void {
  if (hasErrorCode(error, "pro_required")) openPaywall("multipleScooters");
}

export function AddScooterScreen() {
  const { t } = useTranslation("garage");
  const { onboarding } = useLocalSearchParams<{ onboarding?: string }>();
  const addScooter = useAddScooter();
  return (
    <ScooterForm
      title={t("addTitle")}
      submitLabel={t("addScooter")}
      banner={onboarding === "true" && <OnboardingSteps currentStep="scooter" />}
      onSubmit={(request) => addScooter.mutate(request, { onError: openPaywallOnRefusal })}
      mutation={addScooter}
    />
  );
}

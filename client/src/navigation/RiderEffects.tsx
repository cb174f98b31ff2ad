import { MaintenanceEffects } from "../features/garage/maintenance/components/MaintenanceEffects";
import { BillingEffects } from "../features/paywall/components/BillingEffects";
import { BadgeCelebration } from "../features/achievements/components/BadgeCelebration";
import { ActivityEffects } from "../features/activity/components/ActivityEffects";
import { DeferredLinkRedirect } from "../features/auth/components/DeferredLinkRedirect";
import { GarageSetupRedirect } from "../features/auth/components/GarageSetupRedirect";
import { ProfileSync } from "../features/profiles/components/ProfileSync";
import { RecordingEffects } from "../features/recording/components/RecordingEffects";
import { WidgetSync } from "../features/widgets/components/WidgetSync";

/** The work that runs on every screen while a rider is signed in. */
export function RiderEffects() {
  return (
    <>
      <ProfileSync />
      <GarageSetupRedirect />
      <DeferredLinkRedirect />
      <RecordingEffects />
      <ActivityEffects />
      <BadgeCelebration />
      <BillingEffects />
      <MaintenanceEffects />
      <WidgetSync />
    </>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { createProfileRequestSchema } from "@kickwatt/core/schemas/profile";
import Trophy from "lucide-react-native/icons/trophy";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { pickDirtyFields } from "../../../api/pickDirtyFields";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../../components/UnsavedChangesGuard";
import { useProfile, useRider } from "../../../services/useRider";
import { useUpdateProfile } from "../../profiles/api/ownProfile";
import { getRefusedHandle } from "../../profiles/api/profileFields";
import { CityField } from "../../profiles/components/CityField";
import { HandleField } from "../../profiles/components/HandleField";

const profileFormSchema = createProfileRequestSchema.pick({ handle: true, cityId: true });

export function EditProfileScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const { api } = useRider();
  const profile = useProfile();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { handle: profile.handle, cityId: profile.cityId },
  });
  const { dirtyFields, isDirty } = formState;
  const handle = useController({ control, name: "handle" });
  const cityId = useController({ control, name: "cityId" });
  const updateProfile = useUpdateProfile();
  const refusedHandle = getRefusedHandle(updateProfile);

  return (
    <Screen>
      <ScreenHeader navigation="close" title={t("profile.title")} />
      <ScrollContent gap={20}>
        <HandleField
          api={api}
          currentHandle={profile.handle}
          refusedHandle={refusedHandle}
          value={handle.field.value}
          onChange={handle.field.onChange}
          isInvalid={handle.fieldState.invalid}
        />
        <CityField
          api={api}
          initialName={`${profile.city}, ${profile.countryCode}`}
          onChange={cityId.field.onChange}
          isInvalid={cityId.fieldState.invalid}
        />
        {cityId.fieldState.isDirty && (
          <Notice icon={Trophy} tone="onSurfaceVariant" message={t("profile.cityChange")} />
        )}
        {!refusedHandle && <ErrorNotice error={updateProfile.error} />}
        <Button
          label={t("common:save")}
          onPress={handleSubmit((values) => updateProfile.mutate(pickDirtyFields(values, dirtyFields)))}
          isLoading={updateProfile.isPending}
          className="mt-auto"
        />
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={isDirty} isSaved={updateProfile.isSuccess} />
    </Screen>
  );
}

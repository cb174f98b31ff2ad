import { followDirectionSchema, type FollowFilter } from "@kickwatt/core/schemas/follow";
import { router, useLocalSearchParams } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useFormatters } from "../../../services/useFormatters";
import { useFollowCount } from "../../follows/api/follows";
import { FollowList } from "../components/FollowList";

/** The route's direction parameter selects the incoming or the outgoing list. */
function FollowListScreen({ state }: Pick<FollowFilter, "state">) {
  const { t } = useTranslation("profiles");
  const { formatNumber } = useFormatters();
  const direction = followDirectionSchema.catch("incoming").parse(useLocalSearchParams().direction);
  const counts = {
    incoming: useFollowCount({ direction: "incoming", state }),
    outgoing: useFollowCount({ direction: "outgoing", state }),
  };
  const options = followDirectionSchema.options.map((value) => {
    const label = t(`lists.${state}.${value}.label`);
    const count = counts[value];
    return { value, label: count ? `${label} · ${formatNumber(count)}` : label };
  });

  return (
    <Screen>
      <ScreenHeader title={t(`lists.${state}.title`)}>
        <IconButton
          icon={UserPlus}
          accessibilityLabel={t("find.title")}
          onPress={() => router.push("/find-riders")}
        />
      </ScreenHeader>
      <View className="px-4 pt-4">
        <SegmentedControl
          accessibilityLabel={t(`lists.${state}.title`)}
          options={options}
          value={direction}
          onChange={(value) => router.setParams({ direction: value })}
        />
      </View>
      <FollowList key={direction} direction={direction} state={state} />
    </Screen>
  );
}

export function FollowsScreen() {
  return <FollowListScreen state="accepted" />;
}

export function FollowRequestsScreen() {
  return <FollowListScreen state="pending" />;
}

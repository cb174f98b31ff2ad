import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Skeleton } from "../../../components/Skeleton";

interface RiderRowProps {
  rider: { id: string; handle: string };
  subtitle?: string;
}

/** Opens the rider's profile. children are the controls at the trailing edge. */
export function RiderRow({ rider: { id, handle }, subtitle, children }: PropsWithChildren<RiderRowProps>) {
  const { t } = useTranslation("profiles");
  const label = t("openProfile", { handle });
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={subtitle ? `${label}, ${subtitle}` : label}
        onPress={() => router.push(`/riders/${id}`)}
        className="min-h-12 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar handle={handle} size={44} />
        <View className="flex-1">
          <AppText variant="strong" numberOfLines={1}>
            {handle}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
      </Pressable>
      {children}
    </View>
  );
}

export function RiderListSkeleton() {
  return <Skeleton heights={[48, 48, 48, 48, 48]} />;
}

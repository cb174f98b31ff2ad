import type { LucideIcon } from "lucide-react-native";
import MapPin from "lucide-react-native/icons/map-pin";
import ScooterIcon from "lucide-react-native/icons/scooter";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Card } from "../../../components/Card";
import { useTheme } from "../../../theme/useTheme";
import { useScooterNames } from "../../garage/hooks/useScooterNames";
import { HoneycombBanner } from "./HoneycombBanner";

function ProfileFact({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
  const { colors } = useTheme();
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon size={15} color={colors.onSurfaceVariant} />
      <AppText variant="caption" className="shrink">
        {text}
      </AppText>
    </View>
  );
}

interface ProfileCardProps {
  handle: string;
  city?: string;
  scooterModelName?: string | null;
}

/** The top of a profile: avatar, handle, city and scooter, above children. */
export function ProfileCard({
  handle,
  city,
  scooterModelName,
  children,
}: PropsWithChildren<ProfileCardProps>) {
  const { formatModelName } = useScooterNames();
  return (
    <Card className="gap-3 overflow-hidden">
      <HoneycombBanner height={62} />
      <View className="items-center gap-1">
        <View className="rounded-full bg-surface p-1">
          <Avatar handle={handle} size={76} />
        </View>
        <AppText variant="title" maxFontSizeMultiplier={1} className="max-w-full text-center">
          {handle}
        </AppText>
        {city ? (
          <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1 self-stretch">
            <ProfileFact icon={MapPin} text={city} />
            {scooterModelName ? (
              <ProfileFact icon={ScooterIcon} text={formatModelName(scooterModelName)} />
            ) : null}
          </View>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

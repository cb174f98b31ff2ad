import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import type { ColorToken } from "../theme/tokens";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { HexagonIcon } from "./HexagonIcon";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: ColorToken;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-12">
      <HexagonIcon icon={icon} tone={tone} size={88} />
      <AppText role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="onSurfaceVariant" className="max-w-80 text-center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} className="mt-4 min-w-52" />}
    </View>
  );
}

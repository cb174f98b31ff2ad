import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useServices } from "../../../composition/useServices";
import { useTheme } from "../../../theme/useTheme";
import type { LocalDocument } from "../core/localDocument";

/** Fills its parent. The full variant keeps every pixel, so that small print is legible when zoomed in. */
export function DocumentPhoto({
  document,
  variant,
}: {
  document: LocalDocument;
  variant: "thumbnail" | "full";
}) {
  const { t } = useTranslation("documents");
  const { photos } = useServices();
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const isThumbnail = variant === "thumbnail";

  if (hasFailed) {
    return (
      <View className="flex-1 items-center justify-center gap-3 p-4">
        <ImageOff size={32} color={colors.onSurfaceVariant} />
        {!isThumbnail && (
          <AppText color="onSurfaceVariant" className="text-center">
            {t("unreadable")}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <Image
      source={{ uri: photos.getPhotoUri(document.fileName) }}
      accessibilityLabel={t(`types.${document.type}`)}
      contentFit={isThumbnail ? "cover" : "contain"}
      allowDownscaling={isThumbnail}
      // A disk cache would keep a copy of a deleted document.
      cachePolicy="memory"
      onError={() => setHasFailed(true)}
      style={{ flex: 1 }}
    />
  );
}

import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import { AppText } from "../../../../components/AppText";
import { useServices } from "../../../../services/useServices";
import { useTheme } from "../../../../theme/useTheme";
import type { LocalDocument } from "../core/localDocument";

/**
 * expo-image decodes a photo at its layout size, so twice the parent's size keeps small print legible when zoomed in.
 * allowDownscaling={false} is no substitute: Android crashes on drawing a bitmap above about 26 megapixels.
 */
const DOUBLE_RESOLUTION_STYLE: ViewStyle = {
  position: "absolute",
  left: "-50%",
  top: "-50%",
  width: "200%",
  height: "200%",
  transform: [{ scale: 0.5 }],
};

/** Fills its parent. */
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
    <View style={isThumbnail ? { flex: 1 } : DOUBLE_RESOLUTION_STYLE}>
      <Image
        source={{ uri: photos.getPhotoUri(document.fileName) }}
        accessibilityLabel={t(`types.${document.type}`)}
        contentFit={isThumbnail ? "cover" : "contain"}
        // A disk cache would keep a copy of a deleted document.
        cachePolicy="memory"
        onError={() => setHasFailed(true)}
        style={{ flex: 1 }}
      />
    </View>
  );
}

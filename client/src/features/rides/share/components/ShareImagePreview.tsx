import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";
import { useLayoutSize } from "../../../../components/useLayoutSize";
import type { OwnRide } from "../../hooks/useRideLookup";
import type { ImageLayout } from "../core/imageLayouts";
import { ShareImage } from "./ShareImage";

interface ShareImagePreviewProps extends OwnRide {
  layout: ImageLayout;
  /** Receives the view to capture. */
  imageRef: Ref<View>;
}

/** Lays the image out at its true pixel size, so that the capture is sharp, and scales it down to fit. */
export function ShareImagePreview({ layout, imageRef, ...ownRide }: ShareImagePreviewProps) {
  const { t } = useTranslation("share");
  const { size, onLayout } = useLayoutSize();
  const width = layout.width / PixelRatio.get();
  const height = layout.height / PixelRatio.get();
  const scale = size ? Math.min(size.width / width, size.height / height) : 1;

  return (
    <View className="flex-1 items-center justify-center" onLayout={onLayout}>
      <View
        accessible
        role="img"
        aria-label={t("image.preview", { width: layout.width, height: layout.height })}
        className="absolute items-center justify-center overflow-hidden rounded-card border border-outline"
        style={{ width: width * scale, height: height * scale, opacity: size ? 1 : 0 }}
      >
        <View style={{ width, height, transform: [{ scale }] }}>
          <View ref={imageRef} collapsable={false} style={{ width, height }}>
            <ShareImage {...ownRide} layout={layout} />
          </View>
        </View>
      </View>
    </View>
  );
}

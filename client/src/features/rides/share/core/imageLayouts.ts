export const IMAGE_FORMATS = ["story", "post"] as const;
export type ImageFormat = (typeof IMAGE_FORMATS)[number];

/** In pixels of the shared image. */
export interface ImageLayout {
  width: number;
  height: number;
  margin: number;
  headerTop: number;
  routeTop: number;
  routeHeight: number;
  distanceBaseline: number;
  distanceFontSize: number;
  statsBaseline: number;
}

export const IMAGE_LAYOUTS: Record<ImageFormat, ImageLayout> = {
  // A story viewer draws its own controls over the top and the bottom 220 px or so.
  story: {
    width: 1080,
    height: 1920,
    margin: 88,
    headerTop: 230,
    routeTop: 340,
    routeHeight: 880,
    distanceBaseline: 1460,
    distanceFontSize: 250,
    statsBaseline: 1630,
  },
  post: {
    width: 1080,
    height: 1080,
    margin: 72,
    headerTop: 64,
    routeTop: 150,
    routeHeight: 480,
    distanceBaseline: 812,
    distanceFontSize: 160,
    statsBaseline: 960,
  },
};

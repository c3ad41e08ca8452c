import { coverIndex, type TripCover } from "@leeway/core";
import type { ImageSource } from "expo-image";

export const STOCK_PHOTOS = {
  "alpine-lake": require("@/assets/covers/alpine-lake.jpg"),
  "city-skyline": require("@/assets/covers/city-skyline.jpg"),
  "city-sunset": require("@/assets/covers/city-sunset.jpg"),
  "desert-dunes": require("@/assets/covers/desert-dunes.jpg"),
  "forest-waterfall": require("@/assets/covers/forest-waterfall.jpg"),
  "lagoon-jetty": require("@/assets/covers/lagoon-jetty.jpg"),
  "mountain-trail": require("@/assets/covers/mountain-trail.jpg"),
  "red-canyon": require("@/assets/covers/red-canyon.jpg"),
  "roman-colosseum": require("@/assets/covers/roman-colosseum.jpg"),
  "ski-slope": require("@/assets/covers/ski-slope.jpg"),
  "tea-hills": require("@/assets/covers/tea-hills.jpg"),
  "tropical-beach": require("@/assets/covers/tropical-beach.jpg"),
} satisfies Record<string, ImageSource>;

export type StockPhotoKey = keyof typeof STOCK_PHOTOS;

export const STOCK_PHOTO_KEYS = Object.keys(STOCK_PHOTOS) as [StockPhotoKey, ...StockPhotoKey[]];

/** The built-in photo that the owner chose, or else the one that the trip's id picks. */
export const stockKeyOf = ({ id, stockPhotoKey }: TripCover) =>
  STOCK_PHOTO_KEYS.find((key) => key === stockPhotoKey) ??
  STOCK_PHOTO_KEYS[coverIndex(id, STOCK_PHOTO_KEYS.length)] ??
  STOCK_PHOTO_KEYS[0];

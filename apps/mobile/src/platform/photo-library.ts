import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

/** Sharp across a phone's width, and even pure noise stays well under the bucket's 5 MB. */
const USUAL_WIDTH = 1600;
const MOST_PIXELS = USUAL_WIDTH * 1200;
const JPEG_QUALITY = 0.8;

export type LibraryProblem = "denied" | "unreadable";

/** Lets the user pick a photo, and gives it as a small JPEG. Null if they cancel. */
export async function pickLibraryPhoto(): Promise<ArrayBuffer | LibraryProblem | null> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return "denied";
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
    return assets?.[0] ? await redraw(assets[0]) : null;
  } catch {
    return "unreadable";
  }
}

/** Only the upright pixels survive, so even a small photo is redrawn to lose its location. */
async function redraw({ uri, width, height }: ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  const scale = Math.sqrt(MOST_PIXELS / (width * height));
  // The picker gives no size, or a negative one, for a file whose header the system can't read.
  if (width <= 0) context.resize({ width: USUAL_WIDTH });
  else if (scale < 1) context.resize({ width: Math.round(width * scale) });
  const image = await context.renderAsync().finally(() => context.release());
  const { base64 = "" } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
    .finally(() => image.release());
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer;
}

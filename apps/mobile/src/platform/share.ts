import { Share } from "react-native";

export interface Shared {
  link: string;
  /** Holds the link too, since Android shares only text. */
  message: string;
}

export async function shareLink({ message }: Shared) {
  await Share.share({ message });
}

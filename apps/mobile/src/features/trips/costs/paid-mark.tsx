import type { Share } from "@leeway/core";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Minus from "lucide-react-native/icons/minus";

import { Icon } from "@/ui/icon";

import { isPaidUp } from "./split";

/** Stands where a tick would, for a share that the user can't tick. */
export function PaidMark({ share }: { share?: Share }) {
  if (isPaidUp(share)) return <Icon glyph={Check} ink="good" />;
  return <Icon glyph={share ? Clock : Minus} ink="muted" />;
}

import { type Href, router } from "expo-router";

import { useOffline } from "@/store/hooks";
import { type Glyph, Icon } from "@/ui/icon";
import { ListRow, type ListRowProps } from "@/ui/list-row";

/** Shows a current value, and opens the screen that changes it. */
export function SettingRow({ glyph, to, ...row }: ListRowProps & { glyph: Glyph; to: Href }) {
  return (
    <ListRow
      chevron
      leading={<Icon glyph={glyph} ink="muted" />}
      disabled={useOffline()}
      onPress={() => router.push(to)}
      {...row}
    />
  );
}

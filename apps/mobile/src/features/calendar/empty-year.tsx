import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";

import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

/** Smaller than an `EmptyState`, to fit under the months. */
export function EmptyYear({ year, over }: { year: number; over: boolean }) {
  const offline = useOffline();
  return (
    <Column gap="xs" style={{ marginTop: SPACE.lg }}>
      <Text variant="heading" align="center">
        {t("calendar.empty", { year: String(year) })}
      </Text>
      <Text variant="caption" ink="muted" align="center">
        {t("calendar.emptyHint")}
      </Text>
      {!over && (
        <Button
          kind="dashed"
          glyph={Plus}
          label={t("trips.plan")}
          disabled={offline}
          onPress={() => router.navigate("/new-trip")}
          style={{ marginTop: SPACE.md }}
        />
      )}
    </Column>
  );
}

import CloudOff from "lucide-react-native/icons/cloud-off";
import { ActivityIndicator } from "react-native";

import { t } from "@/i18n/translate";
import { useAppDispatch, useOffline } from "@/store/hooks";
import { signOut } from "@/store/session";
import { refresh } from "@/store/sync";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { useColors } from "@/ui/theme";

import { LonePage } from "./lone-page";
import { RetryButton } from "./retry-button";

/** Seen only while the device holds no plan. */
export function LoadingPage() {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const { muted } = useColors();
  return (
    <LonePage>
      {offline ? (
        <EmptyState
          level={1}
          glyph={CloudOff}
          title={t("shell.unreachable.title")}
          message={t("shell.unreachable.message")}
        >
          <RetryButton onRetry={() => dispatch(refresh())} />
          <Button kind="outline" label={t("common.signOut")} onPress={() => dispatch(signOut())} />
        </EmptyState>
      ) : (
        <ActivityIndicator aria-label={t("common.loading")} color={muted} style={{ flex: 1 }} />
      )}
    </LonePage>
  );
}

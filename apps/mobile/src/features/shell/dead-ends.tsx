import { type ErrorBoundaryProps, router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Unplug from "lucide-react-native/icons/unplug";

import { t } from "@/i18n/translate";
import { store } from "@/store/store";
import { refresh } from "@/store/sync";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Panel } from "@/ui/layout";
import { Text } from "@/ui/text";

import { LonePage } from "./lone-page";
import { RetryButton } from "./retry-button";
import { useHome } from "./use-home";

export function NotFoundPage() {
  const home = useHome();
  return (
    <LonePage>
      <EmptyState
        level={1}
        glyph={Compass}
        title={t("shell.notFound.title")}
        message={t("shell.notFound.message")}
      >
        <Button label={t("shell.goToTrips")} onPress={() => router.dismissTo(home)} />
      </EmptyState>
    </LonePage>
  );
}

export function CrashPage({ retry }: ErrorBoundaryProps) {
  return (
    <LonePage>
      <EmptyState
        level={1}
        glyph={LifeBuoy}
        title={t("shell.crash.title")}
        message={t("shell.crash.message")}
      >
        <RetryButton onRetry={() => store.dispatch(refresh()).then(retry)} />
      </EmptyState>
    </LonePage>
  );
}

export function MissingSettingsPage() {
  return (
    <LonePage>
      <EmptyState
        level={1}
        glyph={Unplug}
        title={t("shell.missingSettings.title")}
        message={t("shell.missingSettings.message")}
      >
        <Panel gap="sm">
          <Text variant="tag" align="center" selectable>
            EXPO_PUBLIC_SUPABASE_URL
          </Text>
          <Text variant="tag" align="center" selectable>
            EXPO_PUBLIC_SUPABASE_ANON_KEY
          </Text>
        </Panel>
      </EmptyState>
    </LonePage>
  );
}

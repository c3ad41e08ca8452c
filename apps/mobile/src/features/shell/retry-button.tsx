import { useState } from "react";

import { t } from "@/i18n/translate";
import { Button } from "@/ui/button";

/** Shows a spinner until `onRetry` settles, since a failed retry leaves the screen unchanged. */
export function RetryButton({ onRetry }: { onRetry: () => Promise<unknown> }) {
  const [isPending, setIsPending] = useState(false);
  function handlePress() {
    setIsPending(true);
    void onRetry().finally(() => setIsPending(false));
  }
  return <Button label={t("common.tryAgain")} busy={isPending} onPress={handlePress} />;
}

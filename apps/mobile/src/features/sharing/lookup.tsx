import { type ReactNode, useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";

import type { Failure } from "@/data/failure";
import { SaveFailure } from "@/features/forms/save-failure";
import { t } from "@/i18n/translate";
import { useAppDispatch } from "@/store/hooks";
import { write } from "@/store/sync";
import { Button } from "@/ui/button";
import { useColors } from "@/ui/theme";

interface Props<Found> {
  /** An invite code or a friend token. */
  secret: string;
  preview: (secret: string) => Promise<Found>;
  /** Shown only when the server says that there is no such thing. */
  notFound: ReactNode;
  children: (found: Found) => ReactNode;
}

/** Asks the server what a code or link leads to. */
export function Lookup<Found>({ secret, preview, notFound, children }: Props<Found>) {
  const dispatch = useAppDispatch();
  const [answer, setAnswer] = useState<{ found: Found } | { failure: Failure } | null>(null);
  useEffect(() => {
    if (answer) return;
    // The refresh that follows brings in a trip or friend that was added on another device.
    dispatch(write(() => preview(secret))).then(
      (found) => setAnswer({ found }),
      (failure: Failure) => setAnswer({ failure }),
    );
  }, [answer, dispatch, preview, secret]);

  if (!answer) return <Waiting />;
  if ("found" in answer) return children(answer.found);
  if (["code_not_found", "link_not_found"].includes(answer.failure.code)) return notFound;
  return (
    <>
      <SaveFailure failure={answer.failure} />
      <Button label={t("common.tryAgain")} onPress={() => setAnswer(null)} />
    </>
  );
}

/** About as tall as a confirmation, so that the sheet hardly moves when one arrives. */
export function Waiting() {
  const { muted } = useColors();
  return (
    <ActivityIndicator aria-label={t("common.loading")} color={muted} style={{ height: 380 }} />
  );
}

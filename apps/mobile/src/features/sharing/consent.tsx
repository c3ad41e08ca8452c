import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ComponentProps, useRef, useState } from "react";

import type { Failure } from "@/data/failure";
import { SaveFailure } from "@/features/forms/save-failure";
import { useWrite } from "@/features/forms/use-write";
import { goBack } from "@/features/shell/go-back";
import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { Button } from "@/ui/button";
import { IconNote } from "@/ui/icon-note";
import { Column, Row } from "@/ui/layout";

interface Props {
  /** What saying yes will mean. */
  terms: ComponentProps<typeof IconNote>[];
  label: string;
  accept: () => Promise<unknown>;
  onAccepted: () => void;
}

/** The lower half of a confirmation. */
export function Consent({ terms, label, accept, onAccepted }: Props) {
  const offline = useOffline();
  const [failure, setFailure] = useState<Failure | null>(null);
  const { run, busy } = useWrite(setFailure);
  const navigation = useNavigation();
  const isAccepted = useRef(false);

  // `onAccepted` navigates, so the sheet stays open while `accept` is pending.
  usePreventRemove(busy, ({ data }) => {
    if (isAccepted.current) navigation.dispatch(data.action);
  });

  function confirm() {
    setFailure(null);
    void run(accept, () => {
      isAccepted.current = true;
      onAccepted();
    });
  }

  return (
    <>
      <Column gap="md">
        {terms.map((term) => (
          <IconNote key={term.title} {...term} />
        ))}
      </Column>
      <SaveFailure failure={failure} />
      <Row gap="sm" wrap>
        <Button kind="outline" label={t("sharing.notNow")} disabled={busy} onPress={goBack} />
        <Button grow label={label} busy={busy} disabled={offline || busy} onPress={confirm} />
      </Row>
    </>
  );
}

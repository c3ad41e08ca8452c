import { useState } from "react";

import type { Failure } from "@/data/failure";
import { SaveFailure } from "@/features/forms/save-failure";
import { useWrite } from "@/features/forms/use-write";
import { goBack } from "@/features/shell/go-back";
import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { Button } from "@/ui/button";
import { type Glyph, Icon } from "@/ui/icon";
import { Column, Row } from "@/ui/layout";
import { Text } from "@/ui/text";

interface Props {
  /** What saying yes will mean. */
  terms: { glyph: Glyph; text: string }[];
  label: string;
  accept: () => Promise<unknown>;
  onAccepted: () => void;
}

/** The lower half of a confirmation. */
export function Consent({ terms, label, accept, onAccepted }: Props) {
  const offline = useOffline();
  const [failure, setFailure] = useState<Failure | null>(null);
  const { run, busy } = useWrite(setFailure);
  function confirm() {
    setFailure(null);
    void run(accept, onAccepted);
  }
  return (
    <>
      <Column gap="md">
        {terms.map(({ glyph, text }) => (
          <Row key={text} gap="md" align="flex-start">
            <Icon glyph={glyph} ink="muted" />
            <Text>{text}</Text>
          </Row>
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

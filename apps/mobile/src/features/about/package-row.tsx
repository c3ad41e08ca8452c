import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { t } from "@/i18n/translate";
import { ListRow } from "@/ui/list-row";
import { Overlay } from "@/ui/overlay";
import { SheetHeading } from "@/ui/sheet-heading";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

interface Props {
  name: string;
  version: string;
  licence: string;
  copyright: string;
  text?: string;
}

export function PackageRow({ name, version, licence, copyright, text }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        chevron
        title={name}
        detail={`${version} · ${licence}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Overlay label={name} onClose={close}>
          <SheetHeading title={name} onClose={close} />
          <ScrollView tabIndex={0} contentContainerStyle={styles.terms}>
            {copyright ? <Text variant="label">{copyright}</Text> : null}
            <Text variant="caption" selectable>
              {text || t("about.licences.noText", { licence })}
            </Text>
          </ScrollView>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({ terms: { gap: SPACE.md, padding: SPACE.lg, paddingTop: 0 } });

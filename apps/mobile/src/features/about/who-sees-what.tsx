import Link from "lucide-react-native/icons/link";
import Lock from "lucide-react-native/icons/lock";
import Luggage from "lucide-react-native/icons/luggage";
import Smartphone from "lucide-react-native/icons/smartphone";
import UsersRound from "lucide-react-native/icons/users-round";

import { t } from "@/i18n/translate";
import { IconNote } from "@/ui/icon-note";
import { Column, Panel } from "@/ui/layout";
import { SectionHeading } from "@/ui/section-heading";
import { Text } from "@/ui/text";

const AUDIENCES = [
  ["you", Lock],
  ["members", Luggage],
  ["friends", UsersRound],
  ["links", Link],
  ["device", Smartphone],
] as const;

export function WhoSeesWhat() {
  return (
    <>
      <SectionHeading title={t("about.privacy.title")} />
      <Column gap="md">
        <Text ink="muted">{t("about.privacy.intro")}</Text>
        <Panel gap="lg">
          {AUDIENCES.map(([audience, glyph]) => (
            <IconNote
              key={audience}
              glyph={glyph}
              title={t(`about.privacy.${audience}.who`)}
              text={t(`about.privacy.${audience}.what`)}
            />
          ))}
        </Panel>
      </Column>
    </>
  );
}

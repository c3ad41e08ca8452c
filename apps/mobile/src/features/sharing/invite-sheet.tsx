import type { Trip } from "@leeway/core";
import { useLocalSearchParams } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import UserLock from "lucide-react-native/icons/user-lock";

import { replaceCode, switchInvite } from "@/data/sharing";
import { Sheet } from "@/features/shell/sheet";
import { t } from "@/i18n/translate";
import { shareLink } from "@/platform/share";
import { useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Column, Row } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";

import { CopyBox } from "./copy-box";
import { codeText, linkTo } from "./links";
import { ownsTrip } from "./owns-trip";
import { askIfSure, WriteButton } from "./write-button";

export function InviteSheet() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const trip = useOutlook().tripById.get(tripId)?.trip;
  if (!trip) {
    return (
      <Sheet title={t("sharing.invite.gone")}>
        <Notice tone="neutral" title={t("failures.trip_not_found")} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("sharing.invite.title", { title: trip.title })}>
      {trip.inviteActive ? <InviteOn trip={trip} /> : <InviteOff trip={trip} />}
    </Sheet>
  );
}

function InviteOn({ trip }: { trip: Trip }) {
  const code = codeText(trip.inviteCode);
  const link = linkTo({ kind: "trip", code: trip.inviteCode, by: trip.inviteToken });
  const message = t("sharing.invite.message", { title: trip.title, link, code });
  const askToReplace = () =>
    askIfSure(
      t("sharing.replace.title"),
      t("sharing.replace.message", { code }),
      t("sharing.replace.confirm"),
    );
  return (
    <>
      <Text ink="muted">{t("sharing.invite.explain")}</Text>
      <Column gap="sm">
        <CopyBox kind="code" value={trip.inviteCode} />
        <CopyBox kind="link" value={link} />
      </Column>
      <Column gap="sm">
        {ownsTrip(trip) && (
          <Row gap="sm" wrap>
            <WriteButton
              grow
              kind="outline"
              glyph={RefreshCw}
              label={t("sharing.replace.action")}
              askFirst={askToReplace}
              request={() => replaceCode(trip)}
            />
            <WriteButton
              grow
              kind="outline"
              glyph={UserLock}
              label={t("sharing.invite.switchOff")}
              request={() => switchInvite(trip, false)}
            />
          </Row>
        )}
        <Button
          glyph={Share}
          label={t("sharing.invite.share")}
          onPress={() => shareLink({ link, message })}
        />
      </Column>
    </>
  );
}

function InviteOff({ trip }: { trip: Trip }) {
  return (
    <EmptyState
      glyph={UserLock}
      title={t("sharing.invite.off")}
      message={t("sharing.invite.offExplain")}
    >
      {ownsTrip(trip) && (
        <WriteButton
          label={t("sharing.invite.switchOn")}
          request={() => switchInvite(trip, true)}
        />
      )}
    </EmptyState>
  );
}

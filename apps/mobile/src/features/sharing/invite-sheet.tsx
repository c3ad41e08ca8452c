import type { Trip } from "@leeway/core";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import UserLock from "lucide-react-native/icons/user-lock";

import { replaceCode, switchInvite } from "@/data/sharing";
import { askIfSure } from "@/features/forms/ask-if-sure";
import { Sheet } from "@/features/shell/sheet";
import { TripSheet } from "@/features/trips/trip-sheet";
import { t } from "@/i18n/translate";
import { shareLink } from "@/platform/share";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Column, Row } from "@/ui/layout";
import { Text } from "@/ui/text";

import { CopyBox } from "./copy-box";
import { codeText, linkTo } from "./links";
import { ownsTrip } from "./owns-trip";
import { WriteButton } from "./write-button";

export function InviteSheet() {
  return (
    <TripSheet title={t("sharing.invite.untitled")} editedBy="member">
      {({ trip }) => (
        <Sheet title={t("sharing.invite.title", { title: trip.title })}>
          {trip.inviteActive ? <InviteOn trip={trip} /> : <InviteOff trip={trip} />}
        </Sheet>
      )}
    </TripSheet>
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
      <Column gap="sm">
        <CopyBox kind="code" value={trip.inviteCode} />
        <CopyBox kind="link" value={link} />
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
      </Column>
      <Text ink="muted">{t("sharing.invite.explain")}</Text>
      <Button
        glyph={Share}
        label={t("sharing.invite.share")}
        onPress={() => shareLink({ link, message })}
      />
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

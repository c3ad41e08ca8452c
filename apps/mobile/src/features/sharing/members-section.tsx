import type { Member, Trip } from "@leeway/core";

import { leaveTrip, removeMember } from "@/data/sharing";
import { useWrite } from "@/features/forms/use-write";
import { goBack } from "@/features/shell/go-back";
import { t } from "@/i18n/translate";
import { ask } from "@/platform/ask";
import { useOffline } from "@/store/hooks";
import { Avatar } from "@/ui/avatar";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";
import { ListRow } from "@/ui/list-row";
import { SectionHeading } from "@/ui/section-heading";
import { showSnack } from "@/ui/snackbar";

import { askToLeave } from "./ask-to-leave";
import { InviteButton } from "./invite-button";
import { ownsTrip } from "./owns-trip";

export function MembersSection({ trip, readOnly }: { trip: Trip; readOnly: boolean }) {
  const owner = ownsTrip(trip);
  const controlFor = (member: Member) =>
    member.seat === trip.seat ? (
      <LeaveButton trip={trip} />
    ) : (
      owner && <RemoveButton trip={trip} member={member} />
    );
  return (
    <Column>
      <SectionHeading title={t("sharing.members")} />
      {trip.members.map((member) => (
        <ListRow
          key={member.seat}
          leading={<Avatar name={member.name} hue={member.seat} />}
          title={member.seat === trip.seat ? t("sharing.you", { name: member.name }) : member.name}
          detail={member.role === "owner" ? t("sharing.owner") : undefined}
          trailing={!readOnly && controlFor(member)}
        />
      ))}
      {!readOnly && (owner || trip.inviteActive) && <InviteButton trip={trip} />}
    </Column>
  );
}

function LeaveButton({ trip }: { trip: Trip }) {
  const offline = useOffline();
  const { run, busy } = useWrite();
  async function leave() {
    if (!(await askToLeave(trip))) return;
    await run(
      () => leaveTrip(trip),
      () => {
        goBack();
        showSnack(t("sharing.leave.done", { title: trip.title }));
      },
    );
  }
  return (
    <Button
      kind="link"
      label={t("sharing.leave.action")}
      busy={busy}
      disabled={offline || busy}
      onPress={leave}
    />
  );
}

function RemoveButton({ trip, member: { name, seat } }: { trip: Trip; member: Member }) {
  const offline = useOffline();
  const { run, busy } = useWrite();
  async function remove() {
    const sure = await ask({
      title: t("sharing.remove.title", { name, title: trip.title }),
      message: t("sharing.remove.message"),
      choices: [{ label: t("sharing.remove.action"), answer: true, destructive: true }],
    });
    if (!sure) return;
    await run(
      () => removeMember(trip, seat),
      () => showSnack(t("sharing.remove.done", { name })),
    );
  }
  return (
    <Button
      kind="link"
      label={t("sharing.remove.action")}
      aria-label={t("sharing.remove.label", { name })}
      busy={busy}
      disabled={offline || busy}
      onPress={remove}
    />
  );
}

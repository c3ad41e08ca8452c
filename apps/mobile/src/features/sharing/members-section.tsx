import type { Member, Trip } from "@leeway/core";

import { removeMember } from "@/data/sharing";
import { t } from "@/i18n/translate";
import { Avatar } from "@/ui/avatar";
import { Column } from "@/ui/layout";
import { ListRow } from "@/ui/list-row";
import { SectionHeading } from "@/ui/section-heading";
import { SPACE } from "@/ui/tokens";

import { InviteButton } from "./invite-button";
import { LeaveTripButton } from "./leave-trip-button";
import { ownsTrip } from "./owns-trip";
import { RemoveButton } from "./remove-button";

interface Props {
  trip: Trip;
  readOnly: boolean;
}

export function MembersSection({ trip, readOnly }: Props) {
  return (
    <Column>
      {trip.members.length > 1 && <MemberList trip={trip} readOnly={readOnly} />}
      {!readOnly && (ownsTrip(trip) || trip.inviteActive) && <InviteButton trip={trip} />}
    </Column>
  );
}

function MemberList({ trip, readOnly }: Props) {
  return (
    <>
      <SectionHeading title={t("sharing.members")} />
      {trip.members.map((member) => (
        <ListRow
          key={member.seat}
          leading={<Avatar name={member.name} hue={member.seat} />}
          title={member.seat === trip.seat ? t("sharing.you", { name: member.name }) : member.name}
          detail={member.role === "owner" ? t("sharing.owner") : undefined}
          trailing={!readOnly && <WayOut trip={trip} member={member} />}
        />
      ))}
    </>
  );
}

/** Anyone may leave, and the owner may remove the others. */
function WayOut({ trip, member: { name, seat } }: { trip: Trip; member: Member }) {
  const { title } = trip;
  if (seat === trip.seat) return <LeaveTripButton trip={trip} style={{ marginStart: SPACE.md }} />;
  if (!ownsTrip(trip)) return null;
  return (
    <RemoveButton
      name={name}
      question={t("sharing.remove.title", { name, title })}
      consequence={t("sharing.remove.message")}
      request={() => removeMember(trip, seat)}
    />
  );
}

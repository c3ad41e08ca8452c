import type { Member, Trip } from "../plan";
import type { Outlook } from "../project-plan";

export type News =
  | { kind: "short"; id: string; trip: Trip }
  | { kind: "joined"; id: string; trip: Trip; member: Member };

/** Each trip that is short and each member who joined after the user, whether told of or not. */
export function newsIn({ trips }: Outlook, known: ReadonlySet<string>) {
  return trips.flatMap(({ trip, funding }) => {
    const news = trip.members
      .filter((member) => member.seat > trip.seat)
      .map((member): News => ({
        kind: "joined",
        id: `joined/${trip.id}/${member.seat}`,
        trip,
        member,
      }));

    const id = `short/${trip.id}`;
    const verdict = funding?.verdict.kind;
    // A missing rate hides a shortfall without ending it.
    if (verdict === "short" || (verdict === "waiting" && known.has(id)))
      news.push({ kind: "short", id, trip });
    return news;
  });
}

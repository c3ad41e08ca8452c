import {
  type Cost,
  costFigures,
  type Outlook,
  outstandingOf,
  overpaidOf,
  type Seat,
  type Share,
  type Trip,
} from "@leeway/core";

import { dateText } from "@/i18n/dates";
import { moneyText, numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

import { dotted } from "../trip-text";
import { isPaidUp } from "./split";

const NAMES_IN_A_ROW = 2;

export function seatName(trip: Trip, seat: Seat) {
  if (seat === trip.seat) return t("trips.costs.you");
  return trip.members.find((member) => member.seat === seat)?.name ?? t("trips.costs.formerMember");
}

export const seatNames = (trip: Trip, seats: Seat[]) =>
  seats.map((seat) => seatName(trip, seat)).join(", ");

/** In the cost's own currency, since that is what was paid. */
export function paymentText(share: Share, { currency }: Cost) {
  const [rest, over] = [outstandingOf(share), overpaidOf(share)];
  if (over > 0) return t("trips.costs.overpaid", { amount: moneyText(over, currency) });
  if (rest === 0) return t("trips.costs.paid");
  if (share.paid === 0) return t("trips.costs.unpaid");
  return t("trips.costs.partPaid", {
    paid: moneyText(share.paid, currency),
    rest: moneyText(rest, currency),
  });
}

export const placeOf = (trip: Trip, cost: Cost) =>
  trip.stays.find(({ id }) => id === cost.stayId)?.place;

const isPaidByEveryone = (shares: Share[]) => shares.every(isPaidUp);

/** Where the user stands with a cost: "Due 7 Aug · Mahé". */
export function standingText(outlook: Outlook, trip: Trip, cost: Cost) {
  const { share, paid, overdue } = costFigures(outlook, trip, cost);
  const date = dateText(cost.due, outlook.today);
  // `payersText` already reports this state as "Everyone has paid".
  const isSharedAndPaid = cost.shares.length > 1 && isPaidByEveryone(cost.shares);
  if (share && isSharedAndPaid && overpaidOf(share) === 0) return placeOf(trip, cost);
  return dotted(
    !paid && t(overdue ? "trips.costs.overdue" : "trips.costs.due", { date }),
    share && (paid || share.paid > 0) && paymentText(share, cost),
    placeOf(trip, cost),
  );
}

/** Which of the others have paid. */
export function payersText(trip: Trip, { shares }: Cost) {
  const payers = shares.filter(isPaidUp).map(({ seat }) => seat);
  const others = payers.filter((seat) => seat !== trip.seat);
  if (others.length === 0) return undefined;
  if (isPaidByEveryone(shares)) return t("trips.costs.allPaid");
  return others.length <= NAMES_IN_A_ROW
    ? t("trips.costs.paidBy", { names: seatNames(trip, others), count: others.length })
    : t("trips.costs.paidCount", {
        paid: numberText(payers.length),
        all: numberText(shares.length),
      });
}

/** The user's share in their own currency, over the original: "£257.45", "€300 of €900". */
export function amountTexts(outlook: Outlook, trip: Trip, cost: Cost) {
  const { share, ownShare, allYours } = costFigures(outlook, trip, cost);
  const whole = moneyText(cost.amount, cost.currency);
  if (!share) return { value: whole, valueDetail: t("trips.costs.notYours") };

  const original = moneyText(share.amount, cost.currency);
  if (cost.currency === outlook.currency || ownShare === null) {
    const valueDetail = allYours ? t("trips.costs.allYours") : t("trips.costs.partOf", { whole });
    return { value: original, valueDetail };
  }
  return {
    value: moneyText(ownShare, outlook.currency),
    valueDetail: allYours ? whole : t("trips.costs.originalPart", { part: original, whole }),
  };
}

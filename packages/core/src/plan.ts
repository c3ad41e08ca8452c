import type { Day } from "./dates/day";
import type { CurrencyCode, Minor } from "./money/currency";

/**
 * Everything one user may see, exactly as `get_plan` returns it and the device stores it.
 * A change to this shape needs a migration of the stored copy.
 */
export interface Plan {
  profile: Profile;
  fund: Fund;
  leave: Leave;
  trips: Trip[];
  /** Null until the first snapshot is written. */
  rates: RateSnapshot | null;
  friendToken: string;
  friends: Friend[];
  friendTrips: FriendTrip[];
}

export interface Profile {
  id: string;
  email: string;
  name: string;
  currency: CurrencyCode;
}

/** All amounts are in the user's home currency. */
export interface Fund {
  openingBalance: Minor;
  /** The day of the last balance update. */
  openingDate: Day;
  monthlySaving: Minor;
  savingDay: number;
  /** `monthlySaving` counts on saving days after this one. */
  savingAfter: Day;
  /** What earlier saving amounts added between the balance update and `savingAfter`. */
  savedEarlier: Minor;
  /** Only those that no balance update has settled. */
  entries: FundEntry[];
}

export interface FundEntry {
  id: string;
  kind: "payment" | "one-off";
  date: Day;
  /** Negative takes money out. */
  amount: Minor;
  label: string;
  /** The cost that a payment was for, while the user still has a share of it. */
  costId: string | null;
  /** The share's `paid` before this payment, in the cost's currency. Above zero for a top-up. */
  paidBefore: Minor;
  /** The trip's owner ticked it for the user. */
  byOwner: boolean;
}

export interface Leave {
  annualDays: number;
  /** Zero grants the year's days all at once. */
  earnedPerMonth: number;
  yearStartMonth: number;
  carriedOver: number;
  /** The first day of the leave year that `carriedOver` belongs to. */
  carriedInto: Day;
  /** Null carries everything. */
  carryLimit: number | null;
  entries: LeaveEntry[];
}

/** Leave outside any trip. */
export interface LeaveEntry {
  id: string;
  date: Day;
  /** Negative is taken, positive is gained. */
  days: number;
  label: string;
}

export interface TripCover {
  id: string;
  photoUrl: string | null;
  /** A built-in photo that the owner chose. With neither set, the id picks one. */
  stockPhotoKey: string | null;
}

export interface Trip extends TripCover {
  title: string;
  /** Which of the trip colours it wears, from 0. */
  hue: number;
  inviteCode: string;
  inviteActive: boolean;
  /** Names this user as the inviter in a link that they share. */
  inviteToken: string;
  /** The user's own seat. */
  seat: Seat;
  /** The user's own leave days. Null follows the trip's weekdays. */
  leaveDays: number | null;
  /** Current members, in joining order. */
  members: Member[];
  /** In date order, never empty. */
  stays: Stay[];
  /** In order of due date. */
  costs: Cost[];
}

/** A member's number on a trip, in joining order and never reused. */
export type Seat = number;

export interface Member {
  seat: Seat;
  name: string;
  role: "owner" | "member";
}

export interface Stay {
  id: string;
  place: string;
  start: Day;
  end: Day;
  budget: Minor;
  currency: CurrencyCode;
}

export interface Cost {
  id: string;
  stayId: string | null;
  label: string;
  amount: Minor;
  currency: CurrencyCode;
  due: Day;
  /** The named members that it is split among. Null is "Everyone". */
  split: Seat[] | null;
  /** In seat order, summing to `amount`. A seat that no member holds is a former member's. */
  shares: Share[];
}

/** Amounts are in the cost's currency. */
export interface Share {
  seat: Seat;
  amount: Minor;
  paid: Minor;
  /** Only on the user's own share: a balance update has settled money that it took. */
  settled?: true;
}

export interface RateSnapshot {
  date: Day;
  /** Units for one US dollar, as decimal text so that no digit is lost. */
  perDollar: Partial<Record<CurrencyCode, string>>;
}

export interface Friend {
  id: string;
  name: string;
}

export interface FriendTrip extends TripCover {
  title: string;
  stays: Pick<Stay, "place" | "start" | "end">[];
  /** Which of the user's own friends are going. */
  friendIds: string[];
}

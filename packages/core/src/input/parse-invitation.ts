import { LIMITS } from "../limits";
import { plainText, refuse, type Parsed } from "./typed-number";

export type Invitation =
  /** `by` is the token of the member who shared the link. */
  { kind: "trip"; code: string; by?: string } | { kind: "friend"; token: string };

export type InvitationProblem = "empty" | "broken-link" | "unrecognised";

const CODE = new RegExp(`^[a-z\\d]{${LIMITS.inviteCodeLength}}$`, "i");
const TOKEN = /^[a-f\d]{32}$/i;
const LINK = /\/(join|friend)\/([a-z\d-]*)(?:\/?\?(\S*))?/gi;
const INVITER = /(?:^|&)by=([a-z\d]*)/i;
// Only capitals, or "the code from Anna" would be one.
const CODE_IN_SENTENCE = /\b[Cc]ode(?: is)?:? ([A-Z\d]{4}[ -]?[A-Z\d]{4})\b/;

/** Anything of the right shape passes, since only the server knows which codes exist. */
export function readInviteCode(text = "") {
  const bare = plainText(text).replace(/[ .,!"“”-]/g, "");
  return CODE.test(bare) ? bare.toUpperCase() : undefined;
}

export const readLinkToken = (text = "") => (TOKEN.test(text) ? text.toLowerCase() : undefined);

/** What follows the scheme or origin in a link. */
export function invitationPath(invitation: Invitation) {
  if (invitation.kind === "friend") return `friend/${invitation.token}`;
  return `join/${invitation.code}${invitation.by ? `?by=${invitation.by}` : ""}`;
}

function invitationIn([, route, key, query]: RegExpMatchArray): Invitation | undefined {
  if (route?.toLowerCase() === "friend") {
    const token = readLinkToken(key);
    return token ? { kind: "friend", token } : undefined;
  }
  const code = readInviteCode(key);
  return code ? { kind: "trip", code, by: readLinkToken(query?.match(INVITER)?.[1]) } : undefined;
}

/** Reads a typed code, a pasted link, or a whole message that holds either. */
export function parseInvitation(pasted: string): Parsed<Invitation, InvitationProblem> {
  const text = plainText(pasted).trim();
  if (text === "") return refuse("empty");

  // The last link counts, since the trip's title comes first in a message and may look like one.
  const link = [...text.matchAll(LINK)].at(-1);
  const linked = link && invitationIn(link);
  if (linked) return { ok: true, value: linked };

  const code = readInviteCode(text.match(CODE_IN_SENTENCE)?.[1] ?? text);
  if (code) return { ok: true, value: { kind: "trip", code } };
  return refuse(link ? "broken-link" : "unrecognised");
}

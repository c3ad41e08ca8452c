import { type Invitation, invitationPath } from "@leeway/core";
import { createURL } from "expo-linking";

import { SETTINGS } from "@/data/settings";

/** In two halves, which are easier to read out. */
export const codeText = (code: string) => `${code.slice(0, 4)} ${code.slice(4)}`;

/** With no origin set, it is the app's scheme on a phone and the page's own in a browser. */
export function linkTo(invitation: Invitation) {
  const path = invitationPath(invitation);
  return SETTINGS.linkOrigin ? new URL(`/${path}`, SETTINGS.linkOrigin).href : createURL(path);
}

export function confirmationOf(invitation: Invitation) {
  if (invitation.kind === "friend") return `/add-friend?token=${invitation.token}` as const;
  return `/join-trip?code=${invitation.code}${invitation.by ? `&by=${invitation.by}` : ""}` as const;
}

import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { NotFoundPage } from "@/features/shell/dead-ends";
import { useAppDispatch } from "@/store/hooks";
import { linkOpened } from "@/store/pending-link";
import type { Thunk } from "@/store/state";

import { confirmationOf } from "./links";
import { useLinkParams } from "./use-link-params";

type Confirmation = ReturnType<typeof confirmationOf>;

export function InviteLanding() {
  const { code, by } = useLinkParams();
  return code ? <Forward to={confirmationOf({ kind: "trip", code, by })} /> : <NotFoundPage />;
}

export function FriendLanding() {
  const { token } = useLinkParams();
  return token ? <Forward to={confirmationOf({ kind: "friend", token })} /> : <NotFoundPage />;
}

function Forward({ to }: { to: Confirmation }) {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => dispatch(follow(to)), [dispatch, to]));
  return null;
}

const follow =
  (confirmation: Confirmation): Thunk =>
  (dispatch, getState) => {
    const { account, plan } = getState().synced;
    const wasOpen = router.canGoBack();
    // Going back leaves an open app as it was, half-filled form and all, with one set of tabs.
    if (wasOpen) router.back();
    else router.replace(!account ? "/sign-in" : plan === null ? "/onboarding" : "/");

    if (wasOpen && plan) router.push(confirmation);
    else dispatch(linkOpened(confirmation));
  };

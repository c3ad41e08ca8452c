import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { NotFoundPage } from "@/features/shell/dead-ends";
import { useHome } from "@/features/shell/use-home";
import { useAppDispatch, useAppState } from "@/store/hooks";
import { linkOpened } from "@/store/pending-link";

import { confirmationOf } from "./links";
import { useLinkParams } from "./use-link-params";

export function InviteLanding() {
  const { code, by } = useLinkParams();
  return code ? <Forward to={confirmationOf({ kind: "trip", code, by })} /> : <NotFoundPage />;
}

export function FriendLanding() {
  const { token } = useLinkParams();
  return token ? <Forward to={confirmationOf({ kind: "friend", token })} /> : <NotFoundPage />;
}

function Forward({ to }: { to: ReturnType<typeof confirmationOf> }) {
  const dispatch = useAppDispatch();
  const home = useHome();
  const hasPlan = useAppState((state) => Boolean(state.synced.plan));
  const follow = useCallback(() => {
    const wasOpen = router.canGoBack();
    // Going back leaves an open app as it was, half-filled form and all, with one set of tabs.
    if (wasOpen) router.back();
    else router.replace(home);

    if (wasOpen && hasPlan) router.push(to);
    else dispatch(linkOpened(to));
  }, [dispatch, hasPlan, home, to]);
  useFocusEffect(follow);
  return null;
}

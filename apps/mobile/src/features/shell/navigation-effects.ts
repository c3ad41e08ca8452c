import { type Href, router, usePathname, useSegments } from "expo-router";
import { useEffect, useRef } from "react";

import { useAppDispatch, useAppState } from "@/store/hooks";
import { linkFollowed } from "@/store/pending-link";
import { signOut } from "@/store/session";
import { refreshIfIdle } from "@/store/sync";
import { hideSnack } from "@/ui/snackbar";

function useRouteHas(segment: string) {
  const segments: string[] = useSegments();
  return segments.includes(segment);
}

/** Refreshes as each page comes to the front. A sheet's own save has done so already. */
export function useRefreshOnNavigation() {
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const inSheet = useRouteHas("(sheets)");
  const lastPage = useRef<string>(null);
  useEffect(() => {
    // A page's message would cover the fields of a sheet that opens over it.
    if (inSheet) hideSnack();
    if (lastPage.current && (inSheet || lastPage.current === pathname)) return;
    lastPage.current = pathname;
    dispatch(refreshIfIdle());
  }, [dispatch, inSheet, pathname]);
}

/** When the session ends by itself, clears the device, but not from under a form or a sheet. */
export function useLapsedSession() {
  const dispatch = useAppDispatch();
  const inSheet = useRouteHas("(sheets)");
  const inPlan = useRouteHas("(plan)");
  const inBalances = useRouteHas("balances");
  const hasOpenForm = useAppState((state) => state.openForms > 0);
  // Try amounts is the plan's only form outside a sheet, and it stays mounted behind other pages.
  const isFormVisible = hasOpenForm && (!inPlan || inBalances);
  const lapsed = useAppState(
    ({ connection, synced }) => connection.session === "lapsed" && synced.account !== null,
  );
  useEffect(() => {
    if (lapsed && !inSheet && !isFormVisible) void dispatch(signOut({ unasked: true }));
  }, [dispatch, inSheet, isFormVisible, lapsed]);
}

/** Follows a link or a tapped reminder, once there is a plan on screen and no form is open. */
export function usePendingLink() {
  const dispatch = useAppDispatch();
  const link = useAppState((state) => state.pendingLink);
  const inPlan = useRouteHas("(plan)");
  const inSheet = useRouteHas("(sheets)");
  useEffect(() => {
    if (!link || !inPlan || inSheet) return;
    dispatch(linkFollowed());
    router.navigate(link as Href);
  }, [dispatch, inPlan, inSheet, link]);
}

import { useAppState } from "@/store/hooks";

/** Where this user belongs. The router ignores a move to a screen that is closed to them. */
export const useHome = () =>
  useAppState(({ synced }) => {
    if (!synced.account) return "/sign-in";
    return synced.plan === null ? "/onboarding" : "/";
  });

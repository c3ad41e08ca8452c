import { readInviteCode, readLinkToken } from "@leeway/core";
import { useLocalSearchParams } from "expo-router";

/** An address can hold anything, so what is malformed counts as missing. */
export function useLinkParams() {
  const { code, by, token } = useLocalSearchParams();
  return {
    code: readInviteCode(code?.toString()),
    by: readLinkToken(by?.toString()),
    token: readLinkToken(token?.toString()),
  };
}

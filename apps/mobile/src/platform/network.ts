import NetInfo from "@react-native-community/netinfo";

// Only Leeway's own server decides whether it is reachable, so NetInfo pings nobody.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network, now and on each change. Returns how to stop. */
export const watchNetwork = (report: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));

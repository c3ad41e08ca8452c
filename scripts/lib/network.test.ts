import { expect, test } from "vitest";
import { ownAddress } from "./network";

const lo = [{ address: "127.0.0.1", family: "IPv4", internal: true }];
const docker0 = [{ address: "172.17.0.1", family: "IPv4", internal: false }];
const en0 = [
  { address: "fe80::1", family: "IPv6", internal: false },
  { address: "192.0.2.7", family: "IPv4", internal: false },
];

test("a phone is given the Wi-Fi address, not Docker's", () => {
  expect(ownAddress({ lo, docker0, en0 })).toBe("192.0.2.7");
});

test("with no network the app runs on loopback", () => {
  expect(ownAddress({ lo, docker0 })).toBe("127.0.0.1");
});

import { beforeEach, expect, test, vi } from "vitest";

import { deviceStorage } from "./device-storage";

const disk = vi.hoisted(() => ({ files: new Map(), writesLeft: Infinity }));

// Holds UTF-8 bytes as a phone does, and can stop between two writes as a killed app does.
vi.mock("@react-native-async-storage/async-storage", () => {
  const getItem = (key) => disk.files.get(key)?.toString() ?? null;
  const setItem = (key, text) => {
    if (disk.writesLeft-- <= 0) throw new Error("killed");
    disk.files.set(key, Buffer.from(text));
  };
  return {
    default: {
      getItem,
      setItem,
      getAllKeys: () => [...disk.files.keys()],
      multiGet: (keys) => keys.map((key) => [key, getItem(key)]),
      multiSet: (pairs) => pairs.forEach(([key, text]) => setItem(key, text)),
      multiRemove: (keys) => keys.forEach((key) => disk.files.delete(key)),
    },
  };
});

beforeEach(() => {
  disk.files.clear();
  disk.writesLeft = Infinity;
});

test.each(["旅", "🏝"])(
  "a large value of %s comes back whole, with no key over 2 MB",
  async (letter) => {
    const value = letter.repeat(1_000_000);
    await deviceStorage.setItem("plan", value);
    expect((await deviceStorage.getItem("plan")) === value).toBe(true);
    for (const bytes of disk.files.values()) expect(bytes.length).toBeLessThan(2_000_000);
  },
);

test.each([0, 1, 2, 3])(
  "killed after %i writes of a save, the last value stands",
  async (writes) => {
    const last = "a".repeat(1_200_000);
    await deviceStorage.setItem("plan", last);
    disk.writesLeft = writes;
    await expect(deviceStorage.setItem("plan", "b".repeat(1_200_000))).rejects.toThrow("killed");
    expect((await deviceStorage.getItem("plan")) === last).toBe(true);
  },
);

test("a save leaves nothing of the one before, even while that one is under way", async () => {
  void deviceStorage.setItem("plan", "secret".repeat(300_000));
  await deviceStorage.setItem("plan", { account: null });
  expect([...disk.files.values()].join().includes("secret")).toBe(false);
  expect(await deviceStorage.getItem("plan")).toEqual({ account: null });
});

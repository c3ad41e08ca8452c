import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Storage } from "redux-persist";

/** Android reads at most 2 MB a key, and a character can take three bytes. */
const PIECE_LENGTH = 500_000;

let queue: Promise<unknown> = Promise.resolve();

function inTurn<Result>(work: () => Promise<Result>) {
  const result = queue.then(work, work);
  queue = result;
  return result;
}

function cut(text: string) {
  const pieces = [];
  for (let start = 0; start < text.length;) {
    // Half an emoji would not survive the trip to native storage.
    const splitsPair = (text.codePointAt(start + PIECE_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PIECE_LENGTH + Number(splitsPair);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

async function removePieces(key: string, keep: string[]) {
  const stored = await AsyncStorage.getAllKeys();
  const stale = stored.filter((name) => name.startsWith(`${key}/`) && !keep.includes(name));
  if (stale.length > 0) await AsyncStorage.multiRemove(stale);
}

/**
 * Keeps a value as JSON in pieces, which its own key lists. A save writes new pieces before it
 * switches the list, so an app that is killed halfway still opens the last whole value.
 */
export const deviceStorage: Storage = {
  getItem: (key) =>
    inTurn(async () => {
      const list = await AsyncStorage.getItem(key);
      if (!list) return null;
      const pieces = await AsyncStorage.multiGet(list.split(" "));
      return JSON.parse(pieces.map(([, text]) => text).join(""));
    }),
  setItem: (key, value) =>
    inTurn(async () => {
      const side = (await AsyncStorage.getItem(key))?.startsWith(`${key}/a`) ? "b" : "a";
      const pieces = cut(JSON.stringify(value)).map((text, index): [string, string] => [
        `${key}/${side}${index}`,
        text,
      ]);
      const names = pieces.map(([name]) => name);
      await AsyncStorage.multiSet(pieces);
      await AsyncStorage.setItem(key, names.join(" "));
      await removePieces(key, names);
    }),
  removeItem: (key) =>
    inTurn(async () => {
      await AsyncStorage.removeItem(key);
      await removePieces(key, []);
    }),
};

import { Image } from "expo-image";
import { signOut } from "@/store/session";
import { store } from "@/store/store";
import { signInAs } from "./support/app";
import { newSaver } from "./support/world";

test("signing out clears the disk cache of trip photos", async () => {
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
  await signInAs(await newSaver());
  await store.dispatch(signOut());
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

import { readFileSync } from "node:fs";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";
import { pickLibraryPhoto } from "@/platform/photo-library";
import { addTrip, tripOf } from "../support/plans";
import { openApp, signInAs } from "./support/app";
import { during, newSaver } from "./support/world";

const mockJpeg = readFileSync("apps/mobile/assets/covers/alpine-lake.jpg", "base64");

jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => {
  const image = { release() {}, saveAsync: async () => ({ base64: mockJpeg }) };
  const context = { release() {}, resize: jest.fn(), renderAsync: async () => image };
  return { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate: () => context } };
});

function setLibrary({ granted = true, width = 9, height = 6 }) {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as never);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: "file:///a.heic", width, height }] });
}

async function chooseFromLibrary({ granted }: { granted: boolean }) {
  setLibrary({ granted });
  const planner = await newSaver();
  const tripId = await addTrip(planner, during(30, 34));
  await signInAs(planner);
  openApp(`/edit-photo?tripId=${tripId}`);
  fireEvent.press(await screen.findByText("Choose from your library"));
  return async () => (await tripOf(planner, tripId)).photoUrl;
}

test("a denied library keeps the stock photo and links to the phone's settings", async () => {
  const photoUrl = await chooseFromLibrary({ granted: false });
  fireEvent.press(await screen.findByText("Open settings"));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await photoUrl()).toBeNull();
});

test("a picked photo is sent as an ArrayBuffer, and the stored bytes are the image", async () => {
  const requests = jest.spyOn(globalThis, "fetch");
  const photoUrl = await chooseFromLibrary({ granted: true });
  await waitFor(() => expect(screen.queryByLabelText("Close")).not.toBeOnTheScreen());

  const upload = requests.mock.calls.find(([url]) => String(url).endsWith(".jpg"));
  expect(upload?.[1]?.body?.constructor.name).toBe("ArrayBuffer");
  const stored = await fetch((await photoUrl())!);
  expect(stored.headers.get("content-type")).toBe("image/jpeg");
  expect(Buffer.from(await stored.arrayBuffer()).toString("base64")).toBe(mockJpeg);
});

test.each([
  { width: 8000, height: 6000, widths: [1600] },
  { width: 3000, height: 4000, widths: [1200] },
  { width: 800, height: 600, widths: [] },
  // What iOS and Android report when they can't tell.
  { width: 0, height: 0, widths: [1600] },
  { width: -1, height: -1, widths: [1600] },
])("a photo of $width × $height is resized to $widths", async ({ widths, ...size }) => {
  const resize = jest.mocked(ImageManipulator.manipulate("").resize).mockClear();
  setLibrary(size);
  await pickLibraryPhoto();
  expect(resize.mock.calls.map(([{ width }]) => width)).toEqual(widths);
});

import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { addTrip } from "../support/plans";
import { openApp, signInAs } from "./support/app";
import { during, newSaver } from "./support/world";

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

async function pullToRefresh() {
  fireEvent(getRefreshControl(), "refresh");
  expect(getRefreshControl().props.refreshing).toBe(true);
  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
}

test("pull-to-refresh loads a trip that was added on another device", async () => {
  const planner = await newSaver();
  await signInAs(planner);
  await openApp().findByText("Plan your first trip");
  // Supersedes the request made at launch, which could otherwise load the trip.
  await pullToRefresh();
  await addTrip(planner, { title: "Oslo", ...during(30, 34) });
  expect(screen.queryByText("Oslo")).toBeNull();

  await pullToRefresh();
  expect(screen.getByText("Oslo")).toBeOnTheScreen();
});

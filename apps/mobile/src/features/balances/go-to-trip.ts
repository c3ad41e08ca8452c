import type { Trip } from "@leeway/core";
import { router } from "expo-router";

export const goToTrip = ({ id }: Trip) => router.navigate(`/trip/${id}`);

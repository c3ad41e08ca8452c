import { randomUUID } from "expo-crypto";
import { useNavigation } from "expo-router";
import { useState } from "react";

import type { Failure } from "@/data/failure";
import { chooseStockPhoto, uploadTripPhoto } from "@/data/photos";
import { useCloseScreen } from "@/features/forms/use-close-screen";
import { t } from "@/i18n/translate";
import { type LibraryProblem, pickLibraryPhoto } from "@/platform/photo-library";
import { useAppDispatch } from "@/store/hooks";
import { showSnack } from "@/ui/snackbar";

import { changePhoto } from "./change-photo";
import type { StockPhotoKey } from "./covers";

type Source = StockPhotoKey | "library";

export type PhotoProblem = LibraryProblem | { failure: Failure; retry: () => void };

/** Saves a photo as soon as it is chosen, then closes the sheet. */
export function usePhotoChange(tripId: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [pending, setPending] = useState<Source | null>(null);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  function begin(source: Source) {
    setPending(source);
    setProblem(null);
  }

  function end(outcome: PhotoProblem | null) {
    setPending(null);
    setProblem(outcome);
  }

  // An upload can outlast its sheet. It must then close no other screen, and still report a failure.
  function save(source: Source, request: () => Promise<unknown>) {
    begin(source);
    dispatch(changePhoto(tripId, request)).then(closeScreen, (failure: Failure) => {
      const retry = () => save(source, request);
      if (navigation.isFocused()) end({ failure, retry });
      else showSnack(t("photos.unfinished"), { label: t("common.tryAgain"), onPress: retry });
    });
  }

  async function chooseFromLibrary() {
    begin("library");
    const picked = await pickLibraryPhoto();
    if (picked === null || typeof picked === "string") return end(picked);
    const name = randomUUID();
    save("library", () => uploadTripPhoto(tripId, name, picked));
  }

  const chooseStock = (photo: StockPhotoKey) => save(photo, () => chooseStockPhoto(tripId, photo));

  return { pending, problem, chooseFromLibrary, chooseStock };
}

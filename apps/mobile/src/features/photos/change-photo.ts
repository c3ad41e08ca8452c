import { removeUnusedPhotos } from "@/data/photos";
import { t } from "@/i18n/translate";
import type { Thunk } from "@/store/state";
import { write } from "@/store/sync";
import { showSnack } from "@/ui/snackbar";

let latest = Promise.resolve();

/** A slow upload must not overtake a later choice, nor its clean-up take that choice's file. */
const inTurn = (work: () => Promise<void>) => (latest = latest.then(work, work));

const cleanUp = (tripId: string): Promise<void> =>
  removeUnusedPhotos(tripId).catch(() =>
    showSnack(t("photos.oldOneKept"), {
      label: t("common.tryAgain"),
      onPress: () => void inTurn(() => cleanUp(tripId)),
    }),
  );

/** The old file goes last, so that a change that fails leaves the trip its photo. */
export const changePhoto =
  (tripId: string, request: () => Promise<unknown>): Thunk<Promise<void>> =>
  (dispatch) =>
    inTurn(async () => {
      await dispatch(write(request));
      await cleanUp(tripId);
    });

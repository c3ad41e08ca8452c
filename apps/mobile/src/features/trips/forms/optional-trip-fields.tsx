import { weekdaysIn } from "@leeway/core";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { TextField } from "@/features/forms/fields";
import { CoverButton } from "@/features/photos/cover-button";
import { stockKeyOf, type StockPhotoKey } from "@/features/photos/covers";
import { StockStrip } from "@/features/photos/stock-strip";
import { t } from "@/i18n/translate";

import { formatLeaveDays } from "../trip-text";
import { LeaveField, leaveRules, type typedLeave } from "./leave-field";
import { isWholeDate, type TypedStay } from "./stay-rules";

interface FormValues extends TypedStay, ReturnType<typeof typedLeave> {
  title: string;
  stockPhotoKey: StockPhotoKey | null;
}

interface Props {
  tripId: string;
  /** The title that is saved when the `title` field is empty. */
  defaultTitle: string;
}

/** A new trip's photo, title and leave days. Each has a default, so they start collapsed. */
export function OptionalTripFields({ tripId, defaultTitle }: Props) {
  const { control, setValue, trigger } = useFormContext<FormValues>();
  const [start, end, followsDates, leaveDays, stockPhotoKey] = useWatch({
    control,
    name: ["start", "end", "followsDates", "leaveDays", "stockPhotoKey"],
  });
  const [isExpanded, setIsExpanded] = useState(false);

  const cover = { id: tripId, photoUrl: null, stockPhotoKey };
  const weekdayCount = isWholeDate(start) && isWholeDate(end) ? weekdaysIn(start, end) : null;
  const customDayCount = leaveRules({ followsDates }).leaveDays.safeParse(leaveDays).data;
  const leaveDayCount = customDayCount ?? weekdayCount;

  // Collapsing an invalid field would hide the error that blocks Save.
  async function collapseIfValid() {
    if (await trigger(["title", "leaveDays"])) setIsExpanded(false);
  }

  return (
    <>
      <CoverButton
        trip={cover}
        label={t("trips.form.optionalFields")}
        detail={
          leaveDayCount === null
            ? t("trips.form.optional")
            : t("trips.form.leaveSummary", { leave: formatLeaveDays(leaveDayCount) })
        }
        glyph={isExpanded ? ChevronUp : ChevronDown}
        aria-expanded={isExpanded}
        onPress={isExpanded ? collapseIfValid : () => setIsExpanded(true)}
      />
      {isExpanded && (
        <>
          <StockStrip
            value={stockKeyOf(cover)}
            onChange={(key) => setValue("stockPhotoKey", key, { shouldDirty: true })}
          />
          <TextField
            control={control}
            name="title"
            label={t("trips.form.title")}
            placeholder={defaultTitle || t("trips.form.titleFollows")}
          />
          <LeaveField weekdays={weekdayCount ?? 0} />
        </>
      )}
    </>
  );
}

import { type Day, laterOf, type LeaveLine } from "@leeway/core";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";

import { PageList } from "@/features/shell/page-list";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";
import { SectionHeading } from "@/ui/section-heading";
import { Text } from "@/ui/text";

import { LeaveBar } from "./leave-bar";
import { LeaveFigures } from "./leave-figures";
import { LeaveRow } from "./leave-row";
import { LeaveSum } from "./leave-sum";
import { LeaveWarnings } from "./leave-warnings";
import { LeaveYearArrows } from "./leave-year-arrows";

export function LeaveView({ header }: { header: ReactElement }) {
  const { leave, today } = useOutlook();
  const [yearsAhead, setYearsAhead] = useState(0);
  const year = leave.yearAhead(yearsAhead);
  const booked = year.lines.filter((line) => line.date > today);
  const taken = year.lines.filter((line) => line.date <= today).reverse();

  return (
    <PageList<LeaveLine>
      data={[...booked, ...taken]}
      initialNumToRender={6}
      keyExtractor={(line) => line.id}
      ListHeaderComponent={
        <>
          {header}
          <LeaveYearArrows year={year} yearsAhead={yearsAhead} onChange={setYearsAhead} />
          <Column gap="md">
            <LeaveFigures year={year} />
            <LeaveBar year={year} />
            <LeaveWarnings year={year} />
          </Column>
          <BookedHeading empty={booked.length === 0} defaultDate={laterOf(year.start, today)} />
        </>
      }
      renderItem={({ item }) => (
        <>
          {item === taken[0] && <SectionHeading title={t("leave.taken")} />}
          <LeaveRow line={item} />
        </>
      )}
      ListFooterComponent={<LeaveSum year={year} />}
    />
  );
}

function BookedHeading({ empty, defaultDate }: { empty: boolean; defaultDate: Day }) {
  const offline = useOffline();
  return (
    <>
      <SectionHeading
        title={t("leave.booked")}
        action={{
          label: t("leave.other.add"),
          disabled: offline,
          onPress: () =>
            router.push({ pathname: "/edit-other-leave", params: { date: defaultDate } }),
        }}
      />
      {empty && (
        <Column gap="md">
          <Text ink="muted">{t("leave.nothingBooked")}</Text>
          <Button
            kind="dashed"
            glyph={Plus}
            label={t("leave.planTrip")}
            disabled={offline}
            onPress={() => router.push("/new-trip")}
          />
        </Column>
      )}
    </>
  );
}

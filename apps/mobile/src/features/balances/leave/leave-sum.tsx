import type { LeaveYear } from "@leeway/core";

import { numberText, signedNumberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { Panel, Row } from "@/ui/layout";
import { SectionHeading } from "@/ui/section-heading";
import { Text } from "@/ui/text";

import { leftAtEndText } from "./leave-words";

export function LeaveSum({ year }: { year: LeaveYear }) {
  return (
    <>
      <SectionHeading title={t("leave.sum.title")} />
      <Panel gap="sm" role="list" aria-label={t("leave.sum.title")}>
        <Term label={t("leave.sum.allowance")} value={numberText(year.allowance)} />
        <Term label={t("leave.carriedOver")} value={signedNumberText(year.carriedIn)} />
        <Term label={t("leave.sum.trips")} value={signedNumberText(-year.tripDays)} />
        {year.otherDays !== 0 && (
          <Term label={t("leave.other.title")} value={signedNumberText(year.otherDays)} />
        )}
        <Term total label={leftAtEndText(year)} value={numberText(year.leftAtEnd)} />
      </Panel>
    </>
  );
}

function Term({ label, value, total }: { label: string; value: string; total?: boolean }) {
  const variant = total ? "strong" : "body";
  return (
    <Row accessible role="listitem" spread gap="md">
      <Text variant={variant}>{label}</Text>
      <Text variant={variant} tabular>
        {value}
      </Text>
    </Row>
  );
}

import type { StayFigures } from "@leeway/core";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";

import { spanText } from "@/i18n/dates";
import { moneyText, numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOffline, useOutlook } from "@/store/hooks";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { SectionHeading } from "@/ui/section-heading";

import { dotted } from "./trip-text";

interface Props {
  tripId: string;
  editable: boolean;
}

export function StaysHeading({ tripId, editable }: Props) {
  const add = {
    label: t("trips.stays.add"),
    disabled: useOffline(),
    onPress: () => router.navigate({ pathname: "/edit-stay", params: { tripId } }),
  };
  return <SectionHeading title={t("trips.stays.heading")} action={editable ? add : undefined} />;
}

export function StayRow({ tripId, editable, figures }: Props & { figures: StayFigures }) {
  const { stay, nights, budget, costed, overBudget } = figures;
  const { currency, today } = useOutlook();
  const offline = useOffline();

  const original = moneyText(stay.budget, stay.currency);
  const converted = stay.currency !== currency && budget !== null && budget > 0;
  const usage = overBudget
    ? t("trips.stays.over", { amount: moneyText(overBudget, currency) })
    : costed &&
      costed !== budget &&
      t("trips.stays.costed", { amount: moneyText(costed, currency) });
  const open = () =>
    router.navigate({ pathname: "/edit-stay", params: { tripId, stayId: stay.id } });

  return (
    <ListRow
      leading={<Icon glyph={MapPin} ink="muted" />}
      title={stay.place}
      detail={dotted(
        spanText(stay, today),
        t("trips.stays.nights", { count: nights, number: numberText(nights) }),
      )}
      {...(stay.budget === 0
        ? { value: t("trips.stays.noBudget"), valueInk: "muted" }
        : {
            value: converted ? moneyText(budget, currency) : original,
            valueDetail: [converted && original, usage].filter(Boolean).join("\n"),
            valueDetailInk: overBudget ? "caution" : "muted",
          })}
      disabled={offline}
      onPress={editable ? open : undefined}
    />
  );
}

import type { Cost, Seat, Trip } from "@leeway/core";
import { useController, useFormContext, useWatch } from "react-hook-form";

import { t } from "@/i18n/translate";
import { Avatar } from "@/ui/avatar";
import { Chip } from "@/ui/chip";
import { Field } from "@/ui/field";
import { Row } from "@/ui/layout";
import { Segmented } from "@/ui/segmented";

import type { TypedCost } from "./cost-draft";
import { seatName, seatNames } from "./cost-text";
import { keepsPayment, lateSeats, sharingSeats } from "./split";

const ALONE = [
  { value: true, label: t("trips.costs.splitIt") },
  { value: false, label: t("trips.costs.keepMine") },
];

export function SplitField({ trip, cost }: { trip: Trip; cost?: Cost }) {
  const { control } = useFormContext<TypedCost>();
  const { field, fieldState } = useController({ control, name: "split" });
  const ticks = useWatch({ control, name: "ticks" });
  const everyone = field.value === null;
  const sharing = sharingSeats(trip, cost, { split: field.value, ticks });
  const late = lateSeats(trip, cost, ticks);
  const everyoneHint =
    late.length > 0
      ? t("trips.costs.lateHint", { names: seatNames(trip, late) })
      : t(keepsPayment(cost, ticks) ? "trips.costs.closedHint" : "trips.costs.everyoneHint");
  const setEveryone = (all: boolean) => field.onChange(all ? null : [trip.seat]);
  const toggle = (seat: Seat) =>
    field.onChange(
      sharing.includes(seat) ? sharing.filter((other) => other !== seat) : [...sharing, seat],
    );

  // On their own, the only question is what happens once someone joins.
  if (trip.members.length === 1) {
    return (
      <Field label={t("trips.costs.ifOthersJoin")} error={fieldState.error?.message}>
        <Segmented
          label={t("trips.costs.ifOthersJoin")}
          options={ALONE}
          value={everyone}
          onChange={setEveryone}
        />
      </Field>
    );
  }

  return (
    <Field
      label={t("trips.costs.split")}
      hint={everyone ? everyoneHint : t("trips.costs.namedHint")}
      error={fieldState.error?.message}
    >
      <Row role="group" aria-label={t("trips.costs.split")} gap="sm" wrap>
        <Chip
          label={t("trips.costs.everyone")}
          checked={everyone}
          onPress={() => setEveryone(!everyone)}
        />
        {trip.members.map(({ seat, name }) => (
          <Chip
            key={seat}
            label={seatName(trip, seat)}
            leading={<Avatar name={name} hue={seat} size={28} />}
            checked={sharing.includes(seat)}
            onPress={() => toggle(seat)}
          />
        ))}
      </Row>
    </Field>
  );
}

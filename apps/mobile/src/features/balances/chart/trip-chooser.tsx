import { spanOf, type TripFunding } from "@leeway/core";
import { ScrollView, View } from "react-native";

import { CoverThumb } from "@/features/photos/cover";
import { VerdictBadge } from "@/features/trips/verdict";
import { spanText } from "@/i18n/dates";
import { useToday } from "@/store/hooks";
import { ListRow } from "@/ui/list-row";
import { Overlay } from "@/ui/overlay";
import { SheetHeading } from "@/ui/sheet-heading";
import { SPACE } from "@/ui/tokens";

import { FirstFew } from "../first-few";
import { goToTrip } from "../go-to-trip";

interface Props {
  title: string;
  trips: TripFunding[];
  onClose: () => void;
}

export function TripChooser({ title, trips, onClose }: Props) {
  const today = useToday();
  return (
    <Overlay label={title} onClose={onClose}>
      <SheetHeading title={title} onClose={onClose} />
      <ScrollView contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg }}>
        <FirstFew items={trips} first={40}>
          {({ trip, verdict }) => (
            <ListRow
              key={trip.id}
              leading={<CoverThumb trip={trip} />}
              title={trip.title}
              detail={spanText(spanOf(trip.stays), today)}
              trailing={
                <View style={{ maxWidth: "48%", marginStart: SPACE.sm }}>
                  <VerdictBadge verdict={verdict} />
                </View>
              }
              onPress={() => {
                onClose();
                goToTrip(trip);
              }}
            />
          )}
        </FirstFew>
      </ScrollView>
    </Overlay>
  );
}

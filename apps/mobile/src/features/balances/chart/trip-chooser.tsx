import { spanOf, type TripFunding } from "@leeway/core";
import { FlatList, View } from "react-native";

import { CoverThumb } from "@/features/photos/cover";
import { VerdictBadge } from "@/features/trips/verdict";
import { spanText } from "@/i18n/dates";
import { useToday } from "@/store/hooks";
import { ListRow } from "@/ui/list-row";
import { Overlay } from "@/ui/overlay";
import { SheetHeading } from "@/ui/sheet-heading";
import { SPACE } from "@/ui/tokens";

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
      <FlatList
        data={trips}
        keyExtractor={({ trip }) => trip.id}
        initialNumToRender={15}
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg }}
        renderItem={({ item: { trip, verdict } }) => (
          <ListRow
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
      />
    </Overlay>
  );
}

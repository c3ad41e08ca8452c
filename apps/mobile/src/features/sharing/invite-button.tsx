import type { Trip } from "@leeway/core";
import { router } from "expo-router";
import UserLock from "lucide-react-native/icons/user-lock";
import UserPlus from "lucide-react-native/icons/user-plus";

import { t } from "@/i18n/translate";
import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { defineStyles } from "@/ui/theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/ui/tokens";

import { codeText } from "./links";

export function InviteButton({ trip }: { trip: Trip }) {
  const styles = useStyles();
  return (
    <Tappable
      onPress={() => router.push({ pathname: "/invite", params: { tripId: trip.id } })}
      style={styles.button}
    >
      <Icon glyph={trip.inviteActive ? UserPlus : UserLock} size={18} />
      <Text style={styles.words}>
        {t(trip.inviteActive ? "sharing.invite.withCode" : "sharing.invite.off")}
      </Text>
      {trip.inviteActive && (
        <Text variant="strong" style={styles.words}>
          {codeText(trip.inviteCode)}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACE.sm,
    marginTop: SPACE.lg,
    padding: SPACE.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
    borderRadius: RADIUS.lg,
  },
  words: { fontSize: 14 },
}));

import { Platform, Switch } from "react-native";

import { ListRow, type ListRowProps } from "./list-row";
import { useColors } from "./theme";
import { ON_PHOTO, SPACE } from "./tokens";

interface Props extends Pick<ListRowProps, "title" | "detail" | "leading" | "disabled"> {
  on: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({ on, onChange, ...row }: Props) {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.title}
          value={on}
          onValueChange={onChange}
          disabled={row.disabled}
          trackColor={{ true: colors.good, false: colors.outline }}
          thumbColor={Platform.select({ android: ON_PHOTO.text })}
          style={{ alignSelf: "center", marginStart: SPACE.md }}
        />
      }
    />
  );
}

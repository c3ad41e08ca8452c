import { View } from "react-native";

import { t } from "@/i18n/translate";
import { useOutlook } from "@/store/hooks";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";
import { Tick } from "@/ui/tick";

import { FirstFew } from "../first-few";
import { shareWords } from "./row-words";

interface Props {
  /** Cost ids. */
  paid: string[];
  onChange: (paid: string[]) => void;
}

/** Asks which overdue shares are already out of the new balance, so that none counts twice. */
export function OverdueCheck({ paid, onChange }: Props) {
  const outlook = useOutlook();
  const shares = outlook.fund.overdue.map((line) => line.movement);
  const ticked = new Set(paid);
  const all = shares.every(({ cost }) => ticked.has(cost.id));
  const toggleAll = () => onChange(all ? [] : shares.map(({ cost }) => cost.id));
  return (
    <View>
      <Text variant="strong" level={3}>
        {t("fund.update.overdue")}
      </Text>
      <Text variant="caption" ink="muted">
        {t("fund.update.overdueHint")}
      </Text>
      {shares.length > 2 && (
        <ListRow
          control={<Tick label={t("fund.update.all")} checked={all} onPress={toggleAll} />}
          title={t("fund.update.all")}
          onPress={toggleAll}
        />
      )}
      <FirstFew items={shares} first={8}>
        {(share) => {
          const { id, label } = share.cost;
          const checked = ticked.has(id);
          const toggle = () =>
            onChange(checked ? paid.filter((other) => other !== id) : [...paid, id]);
          return (
            <ListRow
              key={id}
              control={
                <Tick label={t("payments.tick", { label })} checked={checked} onPress={toggle} />
              }
              {...shareWords(share, outlook)}
              onPress={toggle}
            />
          );
        }}
      </FirstFew>
    </View>
  );
}

import { t } from "@/i18n/translate";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";
import { Overlay } from "@/ui/overlay";
import type { Question } from "@/ui/question";
import { createSlot, useSlot } from "@/ui/single-slot";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

const CANCELLED = -1;
const slot = createSlot<Question<unknown> & { choose: (index: number) => void }>();

export function ask<Answer>(question: Question<Answer>) {
  slot.read()?.choose(CANCELLED);
  return new Promise<Answer | null>((resolve) => {
    slot.put({
      ...question,
      choose(index) {
        slot.put(null);
        resolve(question.choices[index]?.answer ?? null);
      },
    });
  });
}

export function QuestionOutlet() {
  const question = useSlot(slot);
  if (!question) return null;
  const { title, message, choices, choose } = question;
  return (
    <Overlay label={title} onClose={() => choose(CANCELLED)}>
      <Column gap="sm" style={{ padding: SPACE.lg, paddingTop: SPACE.xl }}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text ink="muted" style={{ marginBottom: SPACE.sm }}>
          {message}
        </Text>
        {choices.map(({ label, destructive }, index) => (
          <Button
            key={label}
            label={label}
            kind={destructive ? "danger" : index === 0 ? "primary" : "outline"}
            onPress={() => choose(index)}
          />
        ))}
        <Button kind="outline" label={t("common.cancel")} onPress={() => choose(CANCELLED)} />
      </Column>
    </Overlay>
  );
}

import { type Glyph, Icon } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";

/** One point of an explanation. */
export function IconNote({ glyph, title, text }: { glyph: Glyph; title: string; text: string }) {
  return (
    <Row accessible gap="md" align="flex-start">
      <Icon glyph={glyph} ink="muted" />
      <Column grow>
        <Text variant="label">{title}</Text>
        <Text variant="caption" ink="muted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

import { Image } from "expo-image";
import { openURL } from "expo-linking";

import { STOCK_PHOTO_KEYS, STOCK_PHOTOS } from "@/features/photos/covers";
import { t } from "@/i18n/translate";
import { Row } from "@/ui/layout";
import { SectionHeading } from "@/ui/section-heading";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { defineStyles } from "@/ui/theme";
import { RADIUS, SPACE } from "@/ui/tokens";

import { CREDITS, PHOTO_LICENCES } from "./credits";

export function PhotoCredits() {
  const styles = useStyles();
  return (
    <>
      <SectionHeading title={t("about.photos.title")} />
      <Row wrap gap="md" align="flex-start" style={styles.grid}>
        {STOCK_PHOTO_KEYS.map((key) => {
          const [title, author, licence] = CREDITS[key];
          return (
            <Tappable
              key={key}
              role="link"
              onPress={() => openURL(PHOTO_LICENCES[licence])}
              style={styles.credit}
            >
              <Image accessibilityLabel="" source={STOCK_PHOTOS[key]} style={styles.photo} />
              <Text variant="caption" style={styles.title}>
                {title}
              </Text>
              <Text variant="caption" ink="muted">
                {author}
              </Text>
              <Text variant="caption" ink="link">
                {licence}
              </Text>
            </Tappable>
          );
        })}
      </Row>
      <Text variant="caption" ink="muted">
        {t("about.photos.changes")}
      </Text>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { rowGap: SPACE.lg, marginBottom: SPACE.lg },
  credit: { flexGrow: 1, flexBasis: "40%" },
  photo: {
    aspectRatio: 3 / 2,
    marginBottom: 6,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.fill,
  },
  title: { fontWeight: "500" },
}));

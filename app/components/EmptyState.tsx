import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type IllustrationName, ILLUSTRATIONS } from '@app/theme/illustrations';
import { RADII } from '@app/theme/metrics';

import { Box } from './Box';
import { type Action, Button } from './Button';
import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { Artwork } from './PictureTile';
import { Text } from './Text';

interface Props {
  illustration: IllustrationName;
  /** Two small pictures on the rim of the circle. */
  accents?: [IllustrationName, IllustrationName];
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({
  illustration,
  accents,
  title,
  message,
  action,
}: Props): ReactNode {
  const size = useIsNarrowLayout() ? 108 : 164;

  return (
    <View style={styles.container}>
      <Box
        background="accentContainer"
        style={[styles.circle, { height: size, width: size }]}
      >
        <Artwork source={ILLUSTRATIONS[illustration]} size={size * 0.6} />
        {accents?.map((accent, index) => (
          <View
            key={accent}
            style={index === 0 ? styles.topAccent : styles.bottomAccent}
          >
            <Artwork source={ILLUSTRATIONS[accent]} size={size / 3} />
          </View>
        ))}
      </Box>
      <Text role="heading" variant="heading" isCentered style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.text}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

export function NoSearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="magnifier"
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage', { query })}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 20,
  },
  circle: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    justifyContent: 'center',
    marginBottom: 16,
  },
  topAccent: { position: 'absolute', start: -16, top: 12 },
  bottomAccent: { bottom: 12, end: -16, position: 'absolute' },
  text: { alignSelf: 'stretch' },
  // In a column, Yoga would grow the button to the screen's height.
  action: {
    flexDirection: 'row',
    marginTop: 16,
    maxWidth: '100%',
    minWidth: 212,
  },
});

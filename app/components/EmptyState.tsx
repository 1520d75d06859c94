import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type IllustrationName, ILLUSTRATIONS } from '@app/theme/illustrations';
import { RADII } from '@app/theme/metrics';

import { Box } from './Box';
import { type Action, Button } from './Button';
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
  return (
    <View style={styles.container}>
      <Box background="accentContainer" style={styles.circle}>
        <Artwork source={ILLUSTRATIONS[illustration]} size={100} />
        {accents?.map((accent, index) => (
          <View
            key={accent}
            style={index === 0 ? styles.topAccent : styles.bottomAccent}
          >
            <Artwork source={ILLUSTRATIONS[accent]} size={52} />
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
    paddingVertical: 32,
  },
  circle: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: 164,
    justifyContent: 'center',
    marginBottom: 16,
    width: 164,
  },
  topAccent: { position: 'absolute', start: -16, top: 12 },
  bottomAccent: { bottom: 12, end: -16, position: 'absolute' },
  text: { alignSelf: 'stretch' },
  action: { marginTop: 16, maxWidth: '100%', minWidth: 212 },
});

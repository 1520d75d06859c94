import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

import { Box, Card } from '../Box';
import type { Action } from '../Button';
import { Spread } from '../Inline';
import { Caption, Text } from '../Text';
import { TextButton } from '../TextButton';

interface HeaderProps {
  title: string;
  action?: Action;
}

/** The bold title of a part of a screen. */
export function Heading({ title, action }: HeaderProps): ReactNode {
  return (
    <Spread style={styles.heading}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </Spread>
  );
}

/** The small title above a group of rows or a control. */
export function GroupLabel({ title, action }: HeaderProps): ReactNode {
  return (
    <Spread style={styles.groupLabel}>
      <Caption
        role="heading"
        weight="semibold"
        style={[styles.title, styles.groupTitle]}
      >
        {title}
      </Caption>
      {action && <TextButton {...action} />}
    </Spread>
  );
}

export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return <Caption style={styles.footnote}>{children}</Caption>;
}

export function Separator({
  hasPictures,
}: {
  hasPictures?: boolean;
}): ReactNode {
  return (
    <Box
      background="separator"
      style={[styles.separator, hasPictures && styles.pictureInset]}
    />
  );
}

interface SectionProps {
  title?: string;
  footnote?: string;
  /** Aligns the separators with the text after each row's picture. */
  hasPictures?: boolean;
  children: ReactNode;
}

/** An inset group of rows. */
export function Section({
  title,
  footnote,
  hasPictures,
  children,
}: SectionProps): ReactNode {
  return (
    <View>
      {title !== undefined && <GroupLabel title={title} />}
      <Card>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Separator hasPictures={hasPictures} />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
  },
  title: { flexShrink: 1 },
  groupLabel: { paddingHorizontal: 4 },
  groupTitle: { paddingBottom: 6, paddingTop: 4 },
  footnote: { paddingHorizontal: 4, paddingTop: 8 },
  separator: { height: 1, marginStart: 16 },
  pictureInset: { marginStart: 66 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { IconTile } from '../PictureTile';
import { Text } from '../Text';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  onPress(): void;
}

/** A row that opens a screen or a sheet. */
export function NavigationRow({
  title,
  subtitle,
  icon,
  value,
  onPress,
}: Props): ReactNode {
  return (
    <Row
      title={title}
      subtitle={subtitle}
      picture={icon && <IconTile icon={icon} />}
      value={
        value !== undefined && (
          <Text color="textSecondary" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )
      }
      accessory={<Chevron />}
      onPress={onPress}
    />
  );
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-right" size={18} color="textSecondary" />;
}

const styles = StyleSheet.create({
  value: { maxWidth: '100%' },
});

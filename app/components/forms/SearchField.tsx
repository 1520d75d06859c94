import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { FramedInput, type FramedInputProps } from './TextField';

interface Props extends Omit<FramedInputProps, 'leading' | 'trailing'> {
  value: string;
  onChangeText(text: string): void;
  /** Offered while the field is empty. */
  action?: Required<Action>;
}

export function SearchField({ action, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="textSecondary"
      label={t('search.clear')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <FramedInput
      role="searchbox"
      autoCorrect={false}
      placeholder={props.label}
      returnKeyType="search"
      {...props}
      leading={<Icon name="magnify" size={22} color="textSecondary" />}
      trailing={
        <View style={styles.trailing}>
          {props.value ? clearButton : action && <IconButton {...action} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { marginEnd: -12 },
});

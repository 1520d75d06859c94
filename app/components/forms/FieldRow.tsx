import { type ReactNode, useId } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Spread } from '../Inline';
import { Caption, Text } from '../Text';
import { FieldError } from './FieldError';
import { TextInput, type TextInputProps } from './TextInput';

interface Props extends TextInputProps {
  error?: string;
  warning?: string;
  /** A unit or a button after the input. */
  suffix?: ReactNode;
}

/** A row of a `Section` with a label and an input. */
export function FieldRow({
  error,
  warning,
  suffix,
  ...props
}: Props): ReactNode {
  const labelId = useId();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <Spread>
        <Text nativeID={labelId} weight="medium" style={styles.label}>
          {props.label}
        </Text>
        <View style={[styles.field, { flexBasis: 108 * fontScale }]}>
          <TextInput
            {...props}
            aria-labelledby={labelId}
            style={styles.input}
          />
          {typeof suffix === 'string' ? (
            <Text color="textSecondary">{suffix}</Text>
          ) : (
            suffix
          )}
        </View>
      </Spread>
      <FieldError message={error} />
      {warning !== undefined && (
        <Caption color="warning" style={styles.warning}>
          {warning}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16 },
  label: { flexShrink: 1, paddingVertical: 14 },
  field: {
    alignItems: 'center',

    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
  },
  // On Android, a drag that starts on a right-aligned input does not scroll.
  input: { flex: 1, textAlign: Platform.OS === 'android' ? 'left' : 'right' },
  warning: { paddingBottom: 8 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  return (
    <View style={styles.row}>
      <Spread>
        <Text weight="medium" style={styles.label}>
          {props.label}
        </Text>
        <View style={styles.field}>
          <TextInput {...props} style={styles.input} />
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
    flexBasis: 140,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
  },
  input: { flex: 1, textAlign: 'right' },
  warning: { paddingBottom: 8 },
});

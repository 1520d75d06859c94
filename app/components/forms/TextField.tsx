import { type ReactNode, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@app/theme/metrics';
import { useAppTheme } from '@app/theme/ThemeContext';

import { Box } from '../Box';
import { useControlBackground } from '../SurfaceContext';
import { Caption } from '../Text';
import { FieldError } from './FieldError';
import { TextInput, type TextInputProps } from './TextInput';

export interface FramedInputProps extends TextInputProps {
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** An input in a frame that shows focus and errors. Its label is not visible. */
export function FramedInput({
  error,
  leading,
  trailing,
  style,
  ...props
}: FramedInputProps): ReactNode {
  const { colors } = useAppTheme();
  const background = useControlBackground();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors[background];

  return (
    <View>
      <Box
        background={isFocused ? 'surface' : background}
        style={[
          styles.frame,
          { borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        {leading}
        <TextInput
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
        />
        {trailing}
      </Box>
      <FieldError message={error} />
    </View>
  );
}

export function TextField(props: FramedInputProps): ReactNode {
  // TalkBack drops the aria-label of an input that has a value or a placeholder.
  const labelId = useId();

  return (
    <View>
      <Caption nativeID={labelId} weight="semibold" style={styles.label}>
        {props.label}
      </Caption>
      <FramedInput {...props} aria-labelledby={labelId} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 2,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
  },
  input: { flex: 1 },
  label: { paddingBottom: 6, paddingHorizontal: 4, paddingTop: 4 },
});

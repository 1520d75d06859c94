import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@app/theme/metrics';
import { useAppTheme } from '@app/theme/ThemeContext';

import { Box } from '../Box';
import { GroupLabel } from '../rows/Section';
import { useControlBackground } from '../SurfaceContext';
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
  return (
    <View>
      <GroupLabel title={props.label} />
      <FramedInput {...props} />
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
});

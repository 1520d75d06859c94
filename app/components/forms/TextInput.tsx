import {
  type ComponentRef,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { MIN_TOUCH_SIZE } from '@app/theme/metrics';
import { useAppTheme } from '@app/theme/ThemeContext';
import { type TextVariant, TYPE_SCALE } from '@app/theme/typography';

import {
  CurrentSheetContext,
  IsSheetSettledContext,
} from '../sheets/sheetContexts';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  variant?: TextVariant;
}

/**
 * Focuses after the sheet has opened. The native autoFocus ignores
 * selectTextOnFocus on iOS, and races the previous sheet's keyboard on Android.
 */
function SheetTextInput({ autoFocus, ...props }: NativeTextInputProps) {
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const isSheetSettled = useContext(IsSheetSettledContext);

  useEffect(() => {
    if (autoFocus && isSheetSettled) inputRef.current?.focus();
  }, [autoFocus, isSheetSettled]);

  return <BottomSheetTextInput {...props} ref={inputRef} />;
}

/** A themed input without a frame. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ...props
}: TextInputProps): ReactNode {
  const { colors, isDark } = useAppTheme();
  const Input = useContext(CurrentSheetContext)
    ? SheetTextInput
    : NativeTextInput;
  // A lineHeight misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TYPE_SCALE[variant];

  return (
    <Input
      aria-label={label}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      {...props}
      style={[
        styles.input,
        { color: colors.textPrimary, fontFamily, fontSize },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, padding: 0 },
});

import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { colors } from '../theme/colors';
import { ANIMATION_DURATION_MS, CONTROL_HEIGHT, radii, spacing } from '../theme/metrics';
import { useTextScale } from '../theme/TextScaleProvider';
import { getTextStyle } from '../theme/typography';
import { FieldError } from './FieldError';

// `value` and `maxLength` interrupt Hangul composition. To replace the text, remount the field
// with a new `key` and `defaultValue`; to limit its length, validate on submit.
interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  /** The accessibility label. */
  label: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  error,
  leading,
  trailing,
  frameStyle,
  inputStyle,
  ref,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  // A line height moves the text of a single-line input off center on iOS.
  const { fontFamily, fontSize } = getTextStyle('input', useTextScale());
  const defaultRef = useRef<TextInput>(null);
  const inputRef = ref ?? defaultRef;
  // Android opens no keyboard for a field that is focused before its sheet's window has the focus.
  const isFocusDelayed = autoFocus && Platform.OS === 'android';

  useEffect(() => {
    if (!isFocusDelayed) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed, inputRef]);

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.frame,
          frameStyle,
          isFocused && styles.focusedFrame,
          error !== undefined && styles.invalidFrame,
        ]}
      >
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && !isFocusDelayed}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primaryOutline}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { fontFamily, fontSize },
            inputStyle,
          ]}
        />
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.background,
  },
  focusedFrame: { borderColor: colors.primaryOutline },
  invalidFrame: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.sm,
    color: colors.textPrimary,
  },
  // iOS aligns the text of a multiline input with its top edge.
  multilineInput: { alignSelf: 'center', paddingVertical: spacing.lg },
});

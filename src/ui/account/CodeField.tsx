import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH, parseCodeInput } from '../../account/sign-in-input';
import { AppText } from '../components/AppText';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** One invisible input over a box per digit, so that paste and autofill receive the whole code. */
export function CodeField({ code, isInvalid, onChangeCode }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_INDEXES.map(index => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.focusedBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="display" maxFontSizeMultiplier={1.3}>
              {code.charAt(index)}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.signIn.codeLabel')}
        value={code}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        onChangeText={text => onChangeCode(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.segment,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.background,
  },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.primaryContainerSubtle },
  invalidBox: { borderColor: colors.error },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});

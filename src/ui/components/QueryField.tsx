import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export interface QueryFieldProps {
  /** The accessibility label. */
  label: string;
  placeholder: string;
  initialText?: string;
  onChangeText: (text: string) => void;
  onSubmit: (text: string) => void;
  onFocus?: () => void;
  ref?: RefObject<TextInput | null>;
}

/** The capsule field in which the user types to search or to filter. */
export function QueryField({
  initialText = '',
  onChangeText,
  onSubmit,
  ref,
  ...fieldProps
}: QueryFieldProps): ReactNode {
  const { t } = useTranslation();
  const defaultRef = useRef<TextInput>(null);
  const inputRef = ref ?? defaultRef;
  const [text, setText] = useState(initialText);

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    changeText('');
  }

  return (
    <View style={styles.container}>
      <TextField
        {...fieldProps}
        ref={inputRef}
        role="searchbox"
        defaultValue={initialText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={changeText}
        onSubmitEditing={() => onSubmit(text)}
        leading={<Search size={20} color={colors.textSecondary} />}
        trailing={
          text !== '' && (
            <IconButton
              icon={CircleX}
              label={t('search.clearField')}
              color="textSecondary"
              onPress={clearText}
            />
          )
        }
        frameStyle={styles.frame}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  frame: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
});

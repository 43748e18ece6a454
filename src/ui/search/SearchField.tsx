import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { IconButton } from '../components/IconButton';
import { TextField } from '../components/TextField';
import type { MainTabParamList } from '../navigation/routes';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';

const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 370;

interface SearchFieldProps {
  initialText: string;
  onChangeText: (text: string) => void;
  onSubmit: (text: string) => void;
}

export function SearchField({ initialText, onChangeText, onSubmit }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<MainTabParamList>>();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const isWide = useEffectiveWidth() >= MIN_WIDTH_FOR_LONG_PLACEHOLDER;

  // The event precedes the navigation, so the screen is focused only if its tab was already selected.
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          inputRef.current?.focus();
        }
      }),
    [navigation],
  );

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
        ref={inputRef}
        role="searchbox"
        label={t('search.fieldLabel')}
        placeholder={isWide ? t('search.placeholder') : t('search.shortPlaceholder')}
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

import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { QueryField, type QueryFieldProps } from '../components/QueryField';
import type { MainTabParamList } from '../navigation/routes';
import { useEffectiveWidth } from '../theme/TextScaleProvider';

const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 370;

type SearchFieldProps = Pick<QueryFieldProps, 'initialText' | 'onChangeText' | 'onSubmit'>;

export function SearchField(fieldProps: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<MainTabParamList>>();
  const inputRef = useRef<TextInput>(null);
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

  return (
    <QueryField
      {...fieldProps}
      ref={inputRef}
      label={t('search.fieldLabel')}
      placeholder={isWide ? t('search.placeholder') : t('search.shortPlaceholder')}
    />
  );
}

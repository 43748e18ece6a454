import { useNavigation } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useQueue } from '../../queue/QueueProvider';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';
import { getTextStyle } from '../theme/typography';

/** The header button that opens the queue and shows its length. */
export function QueueButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useQueue(state => state.collection.entries.length);

  function openQueue(): void {
    Keyboard.dismiss();
    navigation.navigate('Queue');
  }

  return (
    <Touchable
      testID="queue-button"
      aria-label={
        count > 0 ? `${t('queue.title')}, ${t('common.songCount', { count })}` : t('queue.title')
      }
      onPress={openQueue}
      style={styles.button}
    >
      <ListMusic size={24} color={colors.textPrimary} />
      {count > 0 && (
        <View style={styles.badge}>
          {/* At a larger size the count would cover the icon. */}
          <AppText color="onPrimary" allowFontScaling={false} style={getTextStyle('badge', 1)}>
            {count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.primary,
  },
});

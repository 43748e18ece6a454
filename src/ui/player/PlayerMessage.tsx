import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { TextButton } from '../components/TextButton';
import { useAnnouncement } from '../components/use-announcement';
import { colors } from '../theme/colors';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/metrics';
import type { VideoMessage } from './use-search-message';

/** Replaces the video in the frame. */
export function PlayerMessage({
  icon: Icon,
  title,
  detail,
  action,
  secondaryActions,
  subject,
}: VideoMessage & { subject?: string }): ReactNode {
  useAnnouncement(title);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      style={styles.scrollView}
      contentContainerStyle={styles.panel}
    >
      {subject ? (
        <AppText variant="bodyStrong" color="textSecondary" numberOfLines={1}>
          {subject}
        </AppText>
      ) : null}
      <View style={styles.iconRing}>
        <Icon size={24} color={colors.primary} />
      </View>
      <View>
        <AppText role="alert" variant="title" isCentered>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary" isCentered>
            {detail}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} style={styles.button} />}
        {secondaryActions.map(secondaryAction => (
          <TextButton key={secondaryAction.label} {...secondaryAction} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  panel: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  iconRing: {
    padding: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: colors.primaryContainer,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  button: { minHeight: MIN_TARGET_SIZE, borderRadius: radii.capsule },
});

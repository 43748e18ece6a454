import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { spacing } from '../theme/metrics';
import type { TextGroup } from './review-text';

// A sheet renders all its content at once, and a group can have thousands of lines.
const MAX_LINE_COUNT = 100;

export function TextGroupCards({ groups }: { groups: TextGroup[] }): ReactNode {
  const { t } = useTranslation();
  return groups.map(({ heading, lines }) => (
    <Card key={heading} style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {heading}
      </AppText>
      {lines.slice(0, MAX_LINE_COUNT).map((line, index) => (
        <AppText key={index} color="textSecondary">
          {line}
        </AppText>
      ))}
      {lines.length > MAX_LINE_COUNT && (
        <AppText color="textSecondary">
          {t('account.comparison.more', { count: lines.length - MAX_LINE_COUNT })}
        </AppText>
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

import Keyboard from 'lucide-react-native/icons/keyboard';
import Languages from 'lucide-react-native/icons/languages';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { Section } from '../components/Section';

const HINTS = [
  { name: 'initials', icon: Keyboard, query: 'ㅂㅍㅈ' },
  { name: 'alias', icon: Languages, query: 'IU' },
  { name: 'combined', icon: Music, query: '버즈 가시' },
] as const;

/** Examples of the query forms. Pressing one runs it. */
export function SearchHints({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('search.hints.heading')}>
      <RowCard>
        {HINTS.map(({ name, icon, query }) => (
          <CardRow
            key={name}
            icon={icon}
            title={t(`search.hints.${name}.title`)}
            detail={t(`search.hints.${name}.detail`)}
            showsChevron={false}
            onPress={() => onSelect(query)}
          >
            <AppText variant="button" color="primary">
              {query}
            </AppText>
          </CardRow>
        ))}
      </RowCard>
    </Section>
  );
}

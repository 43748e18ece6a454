import ListMusic from 'lucide-react-native/icons/list-music';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '../../history/HistoryProvider';
import { useQueue } from '../../queue/QueueProvider';
import { BrandSwitch, useHasHeaderSwitch } from '../components/BrandSwitch';
import { Button } from '../components/Button';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyStateContent } from '../components/EmptyState';
import { joinCaption } from '../components/format-caption';
import { Screen } from '../components/Screen';
import { DamageNotice, UnloadedState } from '../components/StorageStates';
import { useCurrentNight } from '../history/use-night';
import type { RootScreenProps } from '../navigation/routes';
import { listSungTonight } from './list-sung-tonight';
import { QueueControls } from './QueueControls';
import { QueueList } from './QueueList';
import { QueueMenu } from './QueueMenu';
import { SungTonightSection } from './SungTonightSection';

export function QueueScreen({ navigation }: RootScreenProps<'Queue'>): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useQueue(state => state.loadStatus === 'loaded');
  const { entries, singers } = useQueue(state => state.collection);
  const hasHeaderSwitch = useHasHeaderSwitch();
  const singerCount = new Set(entries.map(entry => entry.singerName)).size;
  const subtitle = joinCaption(
    t('queue.toSing', { count: entries.length }),
    singers.length > 0 && t('queue.singerCount', { count: singerCount }),
  );

  return (
    <Screen>
      <CapsuleHeader
        title={t('queue.title')}
        subtitle={entries.length > 0 ? subtitle : undefined}
        onBack={navigation.goBack}
      >
        {hasHeaderSwitch && <BrandSwitch />}
        {isLoaded && <QueueMenu />}
      </CapsuleHeader>
      {isLoaded ? (
        <QueueContent onAddSongs={() => navigation.popTo('Main', { screen: 'Search' })} />
      ) : (
        <UnloadedState name="queue" useCollection={useQueue} />
      )}
    </Screen>
  );
}

function QueueContent({ onAddSongs }: { onAddSongs: () => void }): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useQueue(state => state.collection.entries.length === 0);
  const sungEntries = useQueue(state => state.collection.sungEntries);
  const history = useHistory(state => state.collection);
  const night = useCurrentNight();
  const sungTonight = useMemo(
    () => listSungTonight(sungEntries, history, night),
    [sungEntries, history, night],
  );
  const emptyName = sungTonight.length > 0 ? 'finished' : 'empty';

  return (
    <>
      <QueueList
        sungTonight={sungTonight}
        header={<DamageNotice name="queue" useCollection={useQueue} />}
        footer={
          <>
            {isEmpty ? (
              <EmptyStateContent
                icon={emptyName === 'finished' ? PartyPopper : ListMusic}
                title={t(`queue.${emptyName}.title`)}
                message={t(`queue.${emptyName}.message`)}
              />
            ) : (
              <Button
                icon={Plus}
                label={t('favorites.addSongs')}
                variant="secondary"
                onPress={onAddSongs}
              />
            )}
            <SungTonightSection entries={sungTonight} />
          </>
        }
      />
      <QueueControls onAddSongs={onAddSongs} />
    </>
  );
}

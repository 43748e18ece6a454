import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { useQueue } from '../../queue/QueueProvider';
import {
  addSinger,
  findSingerError,
  MAX_SINGER_COUNT,
  MAX_SINGER_NAME_LENGTH,
  removeSinger,
  type SingerErrorCode,
} from '../../queue/singers';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { IconButton } from '../components/IconButton';
import { Sheet } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { useQueueEdit } from './use-queue-edit';

interface SingersSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SingersSheet({ isVisible, onClose }: SingersSheetProps): ReactNode {
  const { t } = useTranslation();
  const { singers, entries } = useQueue(state => state.collection);
  const editQueue = useQueueEdit();

  function countSongs(name: string | undefined): number {
    return entries.filter(({ singerName }) => singerName === name).length;
  }

  function removeWithUndo(name: string): void {
    const count = countSongs(name);
    editQueue(
      queue => removeSinger(queue, name),
      t(count > 0 ? 'queue.singers.removedWithSongs' : 'queue.singers.removed', { name, count }),
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('queue.singers.title')}
      subtitle={t('queue.singers.message')}
      revealsEnd
      footer={<SingerForm onDone={onClose} />}
      onClose={onClose}
    >
      <RowCard>
        <CardRow
          icon={UserRound}
          title={t('queue.singers.me')}
          detail={t('queue.toSing', { count: countSongs(undefined) })}
        />
        {singers.map(({ id, name }) => (
          <CardRow
            key={id}
            icon={UserRound}
            title={name}
            detail={t('queue.toSing', { count: countSongs(name) })}
          >
            <IconButton
              icon={X}
              label={t('queue.singers.remove', { name })}
              color="textSecondary"
              onPress={() => removeWithUndo(name)}
            />
          </CardRow>
        ))}
      </RowCard>
    </Sheet>
  );
}

function SingerForm({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const singers = useQueue(state => state.collection.singers);
  const editQueue = useQueueEdit();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState<{ text: string; errorCode?: SingerErrorCode }>({ text: '' });
  const name = draft.text.trim();

  /** Resolves to whether the typed name was added. The field keeps the focus for the next one. */
  async function addTypedName(): Promise<boolean> {
    const errorCode = findSingerError(name, singers, t('queue.singers.me'));
    const singer = { id: generateUuid(), name };
    const isAdded = !errorCode && (await editQueue(queue => addSinger(queue, singer)));
    if (isAdded) {
      inputRef.current?.clear();
    }
    setDraft(isAdded ? { text: '' } : { ...draft, errorCode });
    return isAdded;
  }

  async function finishEditing(): Promise<void> {
    if (name === '' || (await addTypedName())) {
      onDone();
    }
  }

  const limits = { maxLength: MAX_SINGER_NAME_LENGTH, limit: MAX_SINGER_COUNT };
  return (
    <>
      <TextField
        ref={inputRef}
        label={t('queue.singers.name')}
        placeholder={t('queue.singers.placeholder')}
        autoFocus={singers.length === 0}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        error={draft.errorCode && t(`queue.singers.errors.${draft.errorCode}`, limits)}
        onChangeText={text => setDraft({ text })}
        onSubmitEditing={addTypedName}
        trailing={
          name !== '' && (
            <IconButton
              icon={Plus}
              label={t('queue.singers.add')}
              color="primary"
              onPress={addTypedName}
            />
          )
        }
      />
      <Button label={t('favorites.done')} onPress={finishEditing} />
    </>
  );
}

import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useBrands } from '../../catalog/use-brands';
import { useListDraft } from '../../list-import/ListDraftProvider';
import { isListTooLong } from '../../list-import/reading/list-length';
import { AppText } from '../components/AppText';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { FieldError } from '../components/FieldError';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { TextButton } from '../components/TextButton';
import { TextField } from '../components/TextField';
import type { RootScreenProps } from '../navigation/routes';
import { usePushScreen } from '../navigation/use-push-screen';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { formatLengthLimit, useReadClipboard } from './pasted-text';

const FIELD_HEIGHT = 260;

export function PasteListScreen({ navigation }: RootScreenProps<'PasteList'>): ReactNode {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const readClipboard = useReadClipboard();
  const { brands } = useBrands();
  const text = useListDraft(state => state.text);
  const setText = useListDraft(state => state.setText);
  // The uncontrolled field is remounted whenever `revision` changes.
  const [replacement, setReplacement] = useState({ text, revision: 0 });
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function replaceText(nextText: string): void {
    changeText(nextText);
    setReplacement(({ revision }) => ({ text: nextText, revision: revision + 1 }));
  }

  function reviewList(listText: string): void {
    if (isListTooLong(listText, brands)) {
      setError(formatLengthLimit(t));
      return;
    }
    if (listText !== text) {
      replaceText(listText);
    }
    Keyboard.dismiss();
    pushScreen('ListReview', undefined);
  }

  async function pasteList(): Promise<void> {
    const clipboardText = await readClipboard();
    if (clipboardText.trim() === '') {
      setError(t('listImport.clipboardEmpty'));
    } else {
      reviewList(clipboardText);
    }
  }

  return (
    <Screen>
      <CapsuleHeader title={t('listImport.paste')} onBack={navigation.goBack}>
        {text !== '' && (
          <TextButton
            label={t('listImport.clear')}
            onPress={() => replaceText('')}
            style={styles.clearButton}
          />
        )}
      </CapsuleHeader>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {/* The field is tall, so an error below it would be out of sight. */}
        {error !== undefined && <FieldError message={error} />}
        <TextField
          key={replacement.revision}
          label={t('listImport.fieldLabel')}
          placeholder={t('listImport.placeholder')}
          defaultValue={replacement.text}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={changeText}
          frameStyle={styles.field}
          inputStyle={styles.input}
        />
        <AppText color="textSecondary" style={styles.hint}>
          {t('listImport.hint')}
        </AppText>
      </ScreenScrollView>
      <BottomBar>
        {text.trim() === '' ? (
          <Button
            icon={ClipboardPaste}
            label={t('listImport.pasteClipboard')}
            onPress={pasteList}
            style={styles.button}
          />
        ) : (
          <Button
            label={t('listImport.findSongs')}
            onPress={() => reviewList(text)}
            style={styles.button}
          />
        )}
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  clearButton: { paddingHorizontal: spacing.md },
  content: { gap: spacing.md },
  field: { borderRadius: radii.card, backgroundColor: colors.surfaceTranslucent },
  input: { height: FIELD_HEIGHT, textAlignVertical: 'top' },
  hint: { paddingHorizontal: spacing.sm },
  button: { flex: 1 },
});

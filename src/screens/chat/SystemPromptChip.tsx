import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/shared/Button';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { Chip } from '../../components/shared/Chip';
import { Sheet } from '../../components/shared/Sheet';
import { TextField } from '../../components/shared/TextField';
import { useAppStore } from '../../hooks/useAppContext';
import { useBreakpoint } from '../../theme/useBreakpoint';

/** On a narrower window the label would push the context meter out of view. */
const MIN_LABEL_WINDOW_WIDTH = 385;

/** Highlighted while a system prompt is set. Every keystroke is stored, so closing the sheet loses nothing. */
export function SystemPromptChip(): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { width } = useBreakpoint();
  const systemPrompt = useAppStore('settings', state => state.systemPrompt);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const saveSystemPrompt = (text: string): void =>
    updateSettings({ systemPrompt: text });
  return (
    <>
      <Chip
        isLabelHidden={width < MIN_LABEL_WINDOW_WIDTH}
        icon={ScrollText}
        label={t('systemPrompt.chip')}
        aria-label={t('systemPrompt.title')}
        accessibilityHint={systemPrompt}
        isSelected={systemPrompt.trim() !== ''}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('systemPrompt.title')}
        subtitle={t('systemPrompt.subtitle')}
        icon={ScrollText}
        footer={
          <ButtonRow>
            <Button
              variant="outlined"
              label={t('systemPrompt.clear')}
              isDisabled={systemPrompt === ''}
              onPress={() => saveSystemPrompt('')}
            />
            <Button label={t('common:done')} onPress={closeSheet} />
          </ButtonRow>
        }
      >
        <TextField
          label={t('systemPrompt.label')}
          placeholder={t('systemPrompt.placeholder')}
          hint={t('systemPrompt.hint')}
          value={systemPrompt}
          onChangeText={saveSystemPrompt}
          multiline
        />
      </Sheet>
    </>
  );
}

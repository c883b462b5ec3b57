import Brain from 'lucide-react-native/icons/brain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContextMeter } from '../../components/chat/ContextMeter';
import { ParamsChip } from '../../components/chat/ParamsChip';
import { AppText } from '../../components/shared/AppText';
import { Chip } from '../../components/shared/Chip';
import { ChipRow } from '../../components/shared/ChipRow';
import { useAppStore } from '../../hooks/useAppContext';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { SystemPromptChip } from './SystemPromptChip';

/** The row above the message field. */
export function ChatOptions(): ReactElement | null {
  const { t } = useTranslation('chat');
  const model = useLoadedModel('chat');
  const isThinkingEnabled = useAppStore(
    'settings',
    state => state.isThinkingEnabled,
  );
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  if (model === null) {
    return null;
  }
  const thinkingHint = model.supportsThinking
    ? undefined
    : t('thinking.unsupported', { modelName: model.name });
  return (
    <>
      {thinkingHint !== undefined && (
        <AppText
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {thinkingHint}
        </AppText>
      )}
      <ChipRow>
        <Chip
          role="switch"
          icon={Brain}
          accent="reasoning"
          label={t('thinking.label')}
          accessibilityHint={thinkingHint}
          isSelected={isThinkingEnabled && model.supportsThinking}
          isDisabled={!model.supportsThinking}
          onPress={() =>
            updateSettings({ isThinkingEnabled: !isThinkingEnabled })
          }
        />
        <ParamsChip task="chat" />
        <SystemPromptChip />
        <ContextMeter task="chat" />
      </ChipRow>
    </>
  );
}

import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { BareInput } from '../../components/shared/BareInput';
import { Button } from '../../components/shared/Button';
import { Chip } from '../../components/shared/Chip';
import { ChipRow } from '../../components/shared/ChipRow';
import { Panel } from '../../components/shared/Panel';
import { useAppStore } from '../../hooks/useAppContext';
import { buildPromptText } from '../../services/promptLab/templates';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useBreakpoint } from '../../theme/useBreakpoint';
import { PROMPT_TEMPLATES } from '../../types/promptRun';
import { ExactPromptSheet } from './ExactPromptSheet';
import { TemplateOptionButton } from './TemplateOptionButton';
import { usePromptTokenCount } from './usePromptTokenCount';

export function PromptEditor(): ReactElement {
  const { t } = useTranslation('promptLab');
  const { isWide, isNarrow } = useBreakpoint();
  const draft = useAppStore('promptLab', state => state.draft);
  const updateDraft = useAppStore('promptLab', state => state.updateDraft);
  const [isPromptShown, setIsPromptShown] = useState(false);
  const { template, input } = draft;
  const prompt = buildPromptText(draft);
  const tokenCount = usePromptTokenCount(input.trim() === '' ? null : prompt);
  const fieldLabel = t(`templates.${template}.field`);
  return (
    <View style={[styles.editor, isWide && styles.growing]}>
      <View role="radiogroup" aria-label={t('templateGroup')}>
        <ChipRow>
          {PROMPT_TEMPLATES.map(value => (
            <Chip
              key={value}
              role="radio"
              accent="promptLab"
              label={t(`templates.${value}.name`)}
              isSelected={value === template}
              onPress={() => updateDraft({ template: value })}
            />
          ))}
        </ChipRow>
      </View>
      <Panel
        style={[!isNarrow && styles.compactPanel, isWide && styles.growing]}
      >
        <View style={styles.row}>
          <AppText variant="overline">{fieldLabel}</AppText>
          {template !== 'freeForm' && (
            <TemplateOptionButton template={template} />
          )}
        </View>
        <BareInput
          multiline
          aria-label={fieldLabel}
          placeholder={t(`templates.${template}.placeholder`)}
          value={input}
          onChangeText={text => updateDraft({ input: text })}
          style={isWide ? styles.tallInput : styles.input}
        />
        <View style={styles.row}>
          <Button
            variant="text"
            accent="neutral"
            icon={ScrollText}
            label={t('exactPrompt.title')}
            isDisabled={prompt === ''}
            onPress={() => setIsPromptShown(true)}
          />
          {tokenCount !== null && (
            <AppText variant="mono" tone="muted">
              {t('tokenCount', { tokenCount })}
            </AppText>
          )}
        </View>
      </Panel>
      <ExactPromptSheet
        isOpen={isPromptShown}
        prompt={prompt}
        onClose={() => setIsPromptShown(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm, marginTop: -SPACING.xs },
  compactPanel: { gap: 0, paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  input: { minHeight: 96, maxHeight: 216 },
  // The input fills its pane, and a longer text scrolls inside it.
  tallInput: { flexGrow: 1, height: 160 },
  growing: { flexGrow: 1 },
});

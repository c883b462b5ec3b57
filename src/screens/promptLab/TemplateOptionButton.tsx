import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { OptionSheet } from '../../components/shared/OptionSheet';
import { ScalePressable } from '../../components/shared/ScalePressable';
import { Icon } from '../../components/visual/Icon';
import { useAppStore } from '../../hooks/useAppContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { TEMPLATE_OPTIONS, type TemplateOptions } from '../../types/promptRun';

/** Chooses the tone, the summary style or the programming language. */
export function TemplateOptionButton({
  template,
}: {
  template: keyof TemplateOptions;
}): ReactElement {
  const { t } = useTranslation('promptLab');
  const options = useAppStore('promptLab', state => state.draft.options);
  const updateDraft = useAppStore('promptLab', state => state.updateDraft);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`optionTitles.${template}`);
  const option = t(`options.${options[template]}`);
  return (
    <>
      <ScalePressable
        aria-label={t('optionButton', { title, option })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="button" tone="promptLab">
          {option}
        </AppText>
        <Icon icon={ChevronDown} size={16} tone="promptLab" />
      </ScalePressable>
      <OptionSheet
        isOpen={isOpen}
        title={title}
        accent="promptLab"
        options={TEMPLATE_OPTIONS[template].map(value => ({
          value,
          label: t(`options.${value}`),
        }))}
        selectedValue={options[template]}
        onSelect={value =>
          updateDraft({ options: { ...options, [template]: value } })
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
});

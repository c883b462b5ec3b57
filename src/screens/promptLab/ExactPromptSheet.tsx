import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/shared/AppText';
import { CopyButton } from '../../components/shared/CopyButton';
import { Panel } from '../../components/shared/Panel';
import { Sheet } from '../../components/shared/Sheet';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';

interface ExactPromptSheetProps {
  isOpen: boolean;
  prompt: string;
  onClose: () => void;
}

export function ExactPromptSheet({
  prompt,
  ...sheetProps
}: ExactPromptSheetProps): ReactElement {
  const { t } = useTranslation('promptLab');
  const styles = useStyles();
  return (
    <Sheet
      {...sheetProps}
      title={t('exactPrompt.title')}
      subtitle={t('exactPrompt.subtitle')}
      icon={ScrollText}
      accent="promptLab"
    >
      <Panel style={styles.panel}>
        <AppText variant="code" selectable style={styles.prompt}>
          {prompt}
        </AppText>
        <CopyButton text={prompt} label={t('exactPrompt.copy')} />
      </Panel>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    padding: 0,
    backgroundColor: colors.code,
  },
  prompt: { flex: 1, padding: SPACING.md, paddingRight: 0 },
}));

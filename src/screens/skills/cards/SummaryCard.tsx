import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/shared/Button';
import { useAppStore, useServices } from '../../../hooks/useAppContext';
import { SPACING } from '../../../theme/tokens';
import type { PayloadOfKind } from '../../../types/toolPayload';
import { SKILL_VISUALS } from '../skillVisuals';
import { StepHeader } from './StepHeader';
import { SummaryPoster } from './SummaryPoster';

interface SummaryCardProps {
  payload: PayloadOfKind<'summary'>;
  onShowDetails: () => void;
}

export function SummaryCard({
  payload: { skillName, summary },
  onShowDetails,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const { sharing } = useServices();
  const showError = useAppStore('notices', state => state.showError);
  const posterRef = useRef<View>(null);
  return (
    <View style={styles.card}>
      <StepHeader
        {...SKILL_VISUALS.summary}
        overline={skillName}
        onShowDetails={onShowDetails}
        trailing={
          <Button
            variant="text"
            icon={Share}
            label={t('common:share')}
            aria-label={t('summary.share', { title: summary.title })}
            onPress={() => sharing.shareView(posterRef).catch(showError)}
          />
        }
      />
      <SummaryPoster ref={posterRef} summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than this, the shared picture is hard to read on a phone.
  card: { gap: SPACING.sm, maxWidth: 520, paddingTop: SPACING.xs },
});

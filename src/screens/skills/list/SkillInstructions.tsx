import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Button } from '../../../components/shared/Button';
import { SectionHeading } from '../../../components/shared/SectionHeading';
import { SPACING } from '../../../theme/tokens';
import { truncateText } from '../../../utils/text';
import { SourceText } from '../SourceText';

const MAX_EXCERPT_LENGTH = 320;

export function SkillInstructions({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('skills');
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = truncateText(text, MAX_EXCERPT_LENGTH);
  return (
    <View style={styles.section}>
      <SectionHeading
        title={t('details.instructions')}
        trailing={
          excerpt !== text && (
            <Button
              variant="text"
              label={t(isExpanded ? 'details.showLess' : 'details.showAll')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )
        }
      />
      <SourceText text={isExpanded ? text : excerpt} />
      <AppText variant="caption" tone="muted">
        {t('details.instructionsHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/shared/AppText';
import { Panel } from '../../../components/shared/Panel';
import { ScalePressable } from '../../../components/shared/ScalePressable';
import { Icon } from '../../../components/visual/Icon';
import { listManifestHosts } from '../../../services/skills/requestTemplate';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { useBreakpoint } from '../../../theme/useBreakpoint';
import type { Skill } from '../../../types/skill';
import { SkillSwitch } from '../SkillSwitch';
import { getSkillVisual } from '../skillVisuals';

interface SkillRowProps {
  skill: Skill;
  /** True while its details stand beside the list. */
  isSelected: boolean;
  onShowDetails: () => void;
}

export function SkillRow({
  skill,
  isSelected,
  onShowDetails,
}: SkillRowProps): ReactElement {
  const { t } = useTranslation('skills');
  const styles = useStyles();
  const { isNarrow } = useBreakpoint();
  const visual = getSkillVisual(skill);
  const toolCount = skill.manifest.tools.length;
  const facts = [
    toolCount > 0
      ? t('list.toolCount', { count: toolCount })
      : t('list.instructions'),
    ...listManifestHosts(skill.manifest),
  ];
  return (
    <Panel accent={isSelected ? visual.accent : undefined} style={styles.panel}>
      <SkillSwitch skill={skill} />
      <ScalePressable
        aria-label={t('list.showDetails', { name: skill.name })}
        onPress={() => onShowDetails()}
        style={styles.detailsButton}
      >
        <AppText
          variant="mono"
          tone="muted"
          numberOfLines={2}
          style={styles.facts}
        >
          {facts.join(' · ')}
        </AppText>
        {!isNarrow && (
          <AppText variant="caption" tone="primary">
            {t('list.details')}
          </AppText>
        )}
        <Icon icon={ChevronRight} size={16} tone="primary" />
      </ScalePressable>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { paddingTop: SPACING.sm, paddingBottom: 0 },
  detailsButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  facts: { flex: 1, minWidth: 0 },
}));

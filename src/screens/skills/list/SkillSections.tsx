import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenScroll } from '../../../components/layout/ScreenScroll';
import { ListRow } from '../../../components/shared/ListRow';
import { Panel } from '../../../components/shared/Panel';
import { SectionHeading } from '../../../components/shared/SectionHeading';
import { SPACING } from '../../../theme/tokens';
import type { Skill } from '../../../types/skill';
import { SkillRow } from './SkillRow';

interface SkillSectionsProps {
  skills: Skill[];
  selectedId?: string;
  onSelect: (id: string) => void;
}

export function SkillSections({
  skills,
  selectedId,
  onSelect,
}: SkillSectionsProps): ReactElement {
  const { t } = useTranslation('skills');
  const loadedSkills = skills.filter(skill => skill.source === 'url');
  const renderRow = (skill: Skill): ReactElement => (
    <SkillRow
      key={skill.id}
      skill={skill}
      isSelected={skill.id === selectedId}
      onShowDetails={() => onSelect(skill.id)}
    />
  );
  return (
    <ScreenScroll contentContainerStyle={styles.list}>
      <SectionHeading title={t('list.builtIn')} />
      {skills.filter(skill => skill.source === 'builtin').map(renderRow)}
      <SectionHeading title={t('list.loaded')} />
      {loadedSkills.map(renderRow)}
      {loadedSkills.length === 0 && (
        <Panel style={styles.emptyPanel}>
          <ListRow
            icon={Puzzle}
            title={t('list.emptyTitle')}
            description={t('list.emptyMessage')}
          />
        </Panel>
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  emptyPanel: { borderStyle: 'dashed', backgroundColor: 'transparent' },
});

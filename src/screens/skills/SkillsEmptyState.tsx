import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/shared/EmptyState';
import { ExampleList } from '../../components/shared/ExampleList';
import { TASK_VISUALS } from '../../components/visual/taskVisuals';
import type { BuiltInSkillId } from '../../services/skills/builtInSkills';
import { getSkillVisual } from './skillVisuals';
import { useSkills } from './useSkills';

/** Offers an example for each built-in skill that is on. */
export function SkillsEmptyState({
  onSelectExample,
}: {
  onSelectExample: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation('skills');
  const enabledSkills = useSkills().filter(skill => skill.enabled);
  const examples = enabledSkills
    .filter(skill => skill.source === 'builtin')
    .map(skill => ({
      text: t(`chat.examples.${skill.id as BuiltInSkillId}`),
      icon: getSkillVisual(skill).icon,
    }));
  return (
    <EmptyState
      {...TASK_VISUALS.skills}
      title={t('chat.emptyTitle')}
      message={t(
        enabledSkills.length > 0 ? 'chat.emptyMessage' : 'chat.noSkillsMessage',
      )}
    >
      {examples.length > 0 && (
        <ExampleList
          examples={examples}
          accent="skills"
          onSelect={onSelectExample}
        />
      )}
    </EmptyState>
  );
}

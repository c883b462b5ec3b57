import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/shared/SwitchRow';
import { useAppStore } from '../../hooks/useAppContext';
import type { Skill } from '../../types/skill';
import { truncateText } from '../../utils/text';
import { getSkillVisual } from './skillVisuals';

const MAX_DESCRIPTION_LENGTH = 120;

export function SkillSwitch({ skill }: { skill: Skill }): ReactElement {
  const setSkillEnabled = useAppStore('skills', state => state.setSkillEnabled);
  const { icon, accent } = getSkillVisual(skill);
  return (
    <SwitchRow
      icon={icon}
      accent={accent}
      title={skill.name}
      description={truncateText(skill.description, MAX_DESCRIPTION_LENGTH)}
      isOn={skill.enabled}
      onChange={isOn => setSkillEnabled(skill.id, isOn)}
    />
  );
}

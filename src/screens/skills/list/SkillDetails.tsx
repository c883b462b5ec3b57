import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { SectionHeading } from '../../../components/shared/SectionHeading';
import type { Skill } from '../../../types/skill';
import { SkillDomainList } from './SkillDomainList';
import { SkillInstructions } from './SkillInstructions';
import { SkillToolList } from './SkillToolList';
import { SkillWarnings } from './SkillWarnings';

interface SkillDetailsProps {
  skill: Skill;
  onRevoke?: (host: string) => void;
}

/** What a skill can do and whom it contacts, for a stored skill and for a preview. */
export function SkillDetails({
  skill,
  onRevoke,
}: SkillDetailsProps): ReactElement {
  const { t } = useTranslation('skills');
  const { tools, instructions } = skill.manifest;
  return (
    <>
      <AppText>{skill.description}</AppText>
      <SkillWarnings skill={skill} />
      <SkillDomainList skill={skill} onRevoke={onRevoke} />
      {tools.length > 0 && <SkillToolList tools={tools} />}
      {instructions !== undefined && (
        <SkillInstructions key={skill.id} text={instructions} />
      )}
      {skill.url !== undefined && (
        <View>
          <SectionHeading title={t('details.source')} />
          <AppText variant="mono" tone="muted" selectable>
            {skill.url}
          </AppText>
        </View>
      )}
    </>
  );
}

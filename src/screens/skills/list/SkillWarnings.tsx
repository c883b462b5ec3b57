import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticePanel } from '../../../components/shared/NoticePanel';
import { listDeclarations } from '../../../services/skills/skillPrompt';
import { findForeignToolName } from '../../../services/skills/skillScripts';
import type { Skill } from '../../../types/skill';

/** About 1,000 tokens of English: a quarter of a 4,096-token context. */
const LONG_TEXT_LENGTH = 4000;

/** Reasons why a valid skill may not work well. */
export function SkillWarnings({ skill }: { skill: Skill }): ReactElement {
  const { t } = useTranslation('skills');
  const foreignToolName = findForeignToolName(skill.manifest);
  const hasLongTools =
    JSON.stringify(listDeclarations([skill])).length > LONG_TEXT_LENGTH;
  const hasLongInstructions =
    (skill.manifest.instructions?.length ?? 0) > LONG_TEXT_LENGTH;
  return (
    <>
      {foreignToolName !== undefined && (
        <NoticePanel
          kind="warning"
          message={t('details.foreignTool', { name: foreignToolName })}
        />
      )}
      {hasLongTools && (
        <NoticePanel kind="warning" message={t('details.longTools')} />
      )}
      {hasLongInstructions && (
        <NoticePanel kind="warning" message={t('details.longInstructions')} />
      )}
    </>
  );
}

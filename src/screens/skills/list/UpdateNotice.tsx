import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticePanel } from '../../../components/shared/NoticePanel';
import { isUpToDate } from '../../../services/skills/skillPreview';
import type { SkillPreview } from '../../../types/skill';

/** Says what adding the previewed skill would replace. */
export function UpdateNotice({
  preview,
}: {
  preview: SkillPreview;
}): ReactElement | null {
  const { t } = useTranslation('skills');
  const { skill, previousSkill } = preview;
  if (previousSkill === undefined) {
    return null;
  }
  if (isUpToDate(preview)) {
    return (
      <NoticePanel
        kind="success"
        title={t('load.upToDateTitle')}
        message={t('load.upToDateMessage')}
      />
    );
  }
  if (previousSkill.url === skill.url) {
    return (
      <NoticePanel
        title={t('load.updateTitle')}
        message={t('load.updateMessage')}
      />
    );
  }
  const { name, url } = previousSkill;
  return (
    <NoticePanel
      kind="warning"
      title={t('load.replaceTitle')}
      message={t('load.replaceMessage', { name, url })}
    />
  );
}

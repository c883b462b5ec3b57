import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/shared/Button';
import { ButtonRow } from '../../../components/shared/ButtonRow';
import { Sheet } from '../../../components/shared/Sheet';
import { TextField } from '../../../components/shared/TextField';
import { useAppStore } from '../../../hooks/useAppContext';
import { useErrorText } from '../../../hooks/useErrorText';
import { isUpToDate } from '../../../services/skills/skillPreview';
import type { SkillPreview } from '../../../types/skill';
import { getSkillVisual } from '../skillVisuals';
import { describeVersion } from './describeVersion';
import { SkillDetails } from './SkillDetails';
import { UpdateNotice } from './UpdateNotice';
import type { SkillLoader } from './useSkillLoader';

interface LoadSkillSheetProps {
  isOpen: boolean;
  loader: SkillLoader;
  onClose: () => void;
}

/** Two steps in one sheet: the link, then the preview. */
export function LoadSkillSheet({
  isOpen,
  loader,
  onClose,
}: LoadSkillSheetProps): ReactElement {
  const { t } = useTranslation('skills');
  const getErrorText = useErrorText();
  const { link, state, editLink, loadPreview } = loader;

  if (state.status === 'ready') {
    const { preview } = state;
    return (
      <Sheet
        {...getSkillVisual(preview.skill)}
        isOpen={isOpen}
        onClose={onClose}
        onAfterClose={() => editLink('')}
        title={preview.skill.name}
        subtitle={describeVersion(t, preview.skill, preview.previousSkill)}
        footer={
          <PreviewActions
            preview={preview}
            onBack={() => editLink(link)}
            onDone={onClose}
          />
        }
      >
        <UpdateNotice preview={preview} />
        <SkillDetails skill={preview.skill} />
      </Sheet>
    );
  }

  const failure = state.status === 'failed' ? state : undefined;
  const footer =
    failure?.error.code === 'skillLinkRedirects' ? (
      <Button
        label={t('load.follow', { host: failure.error.values.host })}
        onPress={() =>
          loadPreview(link, [
            ...failure.redirectHosts,
            String(failure.error.values.host),
          ])
        }
      />
    ) : (
      <Button
        label={t('load.preview')}
        isBusy={state.status === 'loading'}
        isDisabled={link.trim() === ''}
        onPress={() => loadPreview(link)}
      />
    );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onAfterClose={() => editLink(link)}
      icon={Link}
      accent="skills"
      title={t('list.load')}
      subtitle={t('load.subtitle')}
      footer={footer}
    >
      <TextField
        label={t('load.label')}
        placeholder={t('load.placeholder')}
        hint={t('load.hint')}
        error={failure && getErrorText(failure.error)}
        value={link}
        onChangeText={editLink}
        onSubmitEditing={() => loadPreview(link)}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}

interface PreviewActionsProps {
  preview: SkillPreview;
  onBack: () => void;
  onDone: () => void;
}

function PreviewActions({
  preview,
  onBack,
  onDone,
}: PreviewActionsProps): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const installSkill = useAppStore('skills', store => store.installSkill);
  const showNotice = useAppStore('notices', store => store.showNotice);
  const isUpdate = preview.previousSkill !== undefined;

  function handleInstall(): void {
    if (installSkill(preview)) {
      showNotice(
        'success',
        t(isUpdate ? 'load.updated' : 'load.added', {
          name: preview.skill.name,
        }),
      );
      onDone();
    }
  }

  if (isUpToDate(preview)) {
    return <Button label={t('common:done')} onPress={onDone} />;
  }
  return (
    <ButtonRow>
      <Button variant="outlined" label={t('common:back')} onPress={onBack} />
      <Button
        label={t(isUpdate ? 'load.update' : 'load.add')}
        onPress={handleInstall}
      />
    </ButtonRow>
  );
}

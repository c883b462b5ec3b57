import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/shared/ConfirmSheet';
import { IconButton } from '../../components/shared/IconButton';
import { OptionSheet } from '../../components/shared/OptionSheet';
import { useAppContext } from '../../hooks/useAppContext';
import type { PromptRun } from '../../types/promptRun';
import { ExactPromptSheet } from './ExactPromptSheet';

type OpenSheet = 'menu' | 'prompt' | 'replaceDraft' | 'delete' | null;

export function RunMenu({ run }: { run: PromptRun }): ReactElement {
  const { t } = useTranslation(['promptLab', 'common']);
  const { services, stores } = useAppContext();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const copyToDraft = (): void => {
    const { template, options, input, params } = run;
    stores.promptLab
      .getState()
      .updateDraft({ template, options, input, params });
  };
  const actions = {
    viewPrompt: () => setOpenSheet('prompt'),
    edit() {
      const { draft, runs } = stores.promptLab.getState();
      if (
        draft.input.trim() === '' ||
        runs.some(({ input }) => input === draft.input)
      ) {
        copyToDraft();
      } else {
        setOpenSheet('replaceDraft');
      }
    },
    share: () =>
      services.sharing
        .shareText(run.output)
        .catch(stores.notices.getState().showError),
    delete: () => setOpenSheet('delete'),
  };

  return (
    <>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <OptionSheet
        isOpen={openSheet === 'menu'}
        title={t('runName', { number: run.number })}
        accent="promptLab"
        options={[
          {
            value: 'viewPrompt',
            label: t('actions.viewPrompt'),
            icon: ScrollText,
          },
          { value: 'edit', label: t('actions.edit'), icon: PencilLine },
          {
            value: 'share',
            label: t('actions.share'),
            icon: Share,
            isDisabled: run.output === '',
          },
          {
            value: 'delete',
            label: t('actions.delete'),
            icon: Trash,
            isDestructive: true,
          },
        ]}
        onSelect={action => actions[action]()}
        onClose={closeSheet}
      />
      <ExactPromptSheet
        isOpen={openSheet === 'prompt'}
        prompt={run.prompt}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'replaceDraft'}
        icon={PencilLine}
        title={t('replaceDraft.title')}
        message={t('replaceDraft.message')}
        confirmLabel={t('replaceDraft.confirm')}
        onConfirm={copyToDraft}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        isDestructive
        icon={Trash}
        title={t('deleteRun.title', { number: run.number })}
        message={t('deleteRun.message')}
        confirmLabel={t('common:delete')}
        onConfirm={() => stores.promptLab.getState().deleteRun(run.id)}
        onClose={closeSheet}
      />
    </>
  );
}

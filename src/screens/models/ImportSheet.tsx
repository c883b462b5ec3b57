import FilePlus from 'lucide-react-native/icons/file-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/shared/Button';
import { ConfirmSheet } from '../../components/shared/ConfirmSheet';
import { ListRow } from '../../components/shared/ListRow';
import { NoticePanel } from '../../components/shared/NoticePanel';
import { Panel } from '../../components/shared/Panel';
import { Sheet } from '../../components/shared/Sheet';
import { PulsingDots } from '../../components/visual/PulsingDots';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppContext';
import { useErrorText } from '../../hooks/useErrorText';
import { ImportForm } from './ImportForm';
import { useImportForm } from './useImportForm';

/** Follows the store's open import: the copy, a rejection, or the form. */
export function ImportSheet(): ReactElement {
  const { t } = useTranslation(['models', 'common']);
  const getErrorText = useErrorText();
  const modelImport = useAppStore('models', state => state.modelImport);
  const pickWeights = useAppStore('models', state => state.pickImportWeights);
  const finishImport = useAppStore('models', state => state.finishImport);
  const discardImport = useAppStore('models', state => state.discardImport);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    draft = null,
    copyingFileName = null,
    error = null,
  } = modelImport ?? {};
  const form = useImportForm(draft);
  const isCopying = copyingFileName !== null;
  const copyingText = isCopying
    ? t('import.copying', { fileName: copyingFileName })
    : null;
  useAnnouncement(copyingText);
  const hasWorkToLose = draft !== null || isCopying;

  let footer = (
    <Button label={t('import.chooseAnother')} onPress={pickWeights} />
  );
  if (form !== null) {
    const { options } = form;
    footer = (
      <Button
        label={t('import.confirm')}
        isDisabled={options === null || isCopying}
        onPress={() => options && finishImport(options)}
      />
    );
  } else if (isCopying) {
    footer = (
      <Button
        variant="outlined"
        label={t('common:cancel')}
        onPress={discardImport}
      />
    );
  }

  return (
    <>
      <Sheet
        isOpen={modelImport !== null && !isConfirmingDiscard}
        title={t('import.title')}
        icon={FilePlus}
        footer={footer}
        onClose={
          hasWorkToLose ? () => setIsConfirmingDiscard(true) : discardImport
        }
      >
        {copyingText !== null && (
          <Panel accent="primary">
            <ListRow
              title={copyingText}
              description={t('import.copyingHint')}
              trailing={<PulsingDots tone="primary" />}
            />
          </Panel>
        )}
        {error && (
          <NoticePanel
            kind="error"
            title={t('import.rejected')}
            message={getErrorText(error)}
          />
        )}
        {draft && form && (
          <ImportForm draft={draft} form={form} isCopying={isCopying} />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        isDestructive
        icon={Trash}
        title={t('import.discardTitle')}
        message={t('import.discardMessage')}
        confirmLabel={t('import.discard')}
        cancelLabel={t('import.keep')}
        onConfirm={discardImport}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

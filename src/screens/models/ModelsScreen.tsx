import FilePlus from 'lucide-react-native/icons/file-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../app/navigation/types';
import { AppBar } from '../../components/layout/AppBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { CatalogAddressSheet } from '../../components/models/CatalogAddressSheet';
import { DownloadSheet } from '../../components/models/DownloadSheet';
import { useCatalogAddress } from '../../components/models/useCatalogAddress';
import { useLibrarySummary } from '../../components/models/useLibrarySummary';
import { ConfirmSheet } from '../../components/shared/ConfirmSheet';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { getStoredBytes } from '../../services/models/modelFiles';
import { createOfflineError } from '../../services/network/sendRequest';
import type { Model } from '../../types/model';
import { formatBytes } from '../../utils/format';
import { ImportSheet } from './ImportSheet';
import { ModelDetailsSheet } from './ModelDetailsSheet';
import { ModelList } from './ModelList';

export function ModelsScreen({
  navigation,
}: RootScreenProps<'Models'>): ReactElement {
  const { t } = useTranslation(['models', 'common']);
  const { network } = useServices();
  const librarySummary = useLibrarySummary();
  const catalogAddress = useCatalogAddress();
  const isRefreshing = useAppStore(
    'models',
    state => state.isRefreshingCatalog,
  );
  const refreshCatalog = useAppStore('models', state => state.refreshCatalog);
  const pickImportWeights = useAppStore(
    'models',
    state => state.pickImportWeights,
  );
  const deleteModel = useAppStore('models', state => state.deleteModel);
  const showNotice = useAppStore('notices', state => state.showNotice);
  const showError = useAppStore('notices', state => state.showError);
  const [detailsModelId, setDetailsModelId] = useState<string | null>(null);
  const [modelToDownload, setModelToDownload] = useState<Model | null>(null);
  const [modelToDelete, setModelToDelete] = useState<Model | null>(null);
  const [isAddressSheetOpen, setIsAddressSheetOpen] = useState(false);

  function handleRefresh(): void {
    if (!network.getStatus().isOnline) {
      showError(createOfflineError());
    } else if (catalogAddress === '') {
      setIsAddressSheetOpen(true);
    } else {
      refreshCatalog(catalogAddress).then(
        () => showNotice('success', t('catalog.refreshed')),
        showError,
      );
    }
  }

  function askToDownload(model: Model): void {
    setDetailsModelId(null);
    setModelToDownload(model);
  }

  return (
    <ScreenFrame
      appBar={
        <AppBar
          title={t('common:tasks.models')}
          overline={librarySummary}
          onBack={navigation.goBack}
          actions={[
            {
              icon: RefreshCw,
              label: t('catalog.refresh'),
              isBusy: isRefreshing,
              onPress: handleRefresh,
            },
            {
              icon: FilePlus,
              label: t('import.action'),
              onPress: pickImportWeights,
            },
          ]}
        />
      }
    >
      <ModelList
        onOpenDetails={model => setDetailsModelId(model.id)}
        onDownload={askToDownload}
        onBenchmark={model =>
          navigation.navigate('Benchmark', { modelId: model.id })
        }
        onDelete={setModelToDelete}
        onImport={pickImportWeights}
        onEditCatalogAddress={() => setIsAddressSheetOpen(true)}
      />
      <ModelDetailsSheet
        modelId={detailsModelId}
        onDownload={askToDownload}
        onClose={() => setDetailsModelId(null)}
      />
      <DownloadSheet
        model={modelToDownload}
        onClose={() => setModelToDownload(null)}
      />
      <ConfirmSheet
        isOpen={modelToDelete !== null}
        isDestructive
        icon={Trash}
        title={t('delete.title', { name: modelToDelete?.name })}
        message={t('delete.message', {
          size: modelToDelete && formatBytes(getStoredBytes(modelToDelete)),
        })}
        confirmLabel={t('common:delete')}
        onConfirm={() => modelToDelete && deleteModel(modelToDelete.id)}
        onClose={() => setModelToDelete(null)}
      />
      <CatalogAddressSheet
        isOpen={isAddressSheetOpen}
        onClose={() => setIsAddressSheetOpen(false)}
      />
      <ImportSheet />
    </ScreenFrame>
  );
}

import type { ReactElement } from 'react';
import type { ModelStatus } from '../../services/models/modelStatus';
import type { Model } from '../../types/model';
import { LoadStatus } from './LoadStatus';
import { ModelCard } from './ModelCard';
import { useModelStatus, useSessionStatus } from './useModelStatus';

interface ModelPickerCardProps {
  model: Model;
  onSelect: (model: Model) => void;
  onDownload: (model: Model) => void;
}

export function ModelPickerCard({
  model,
  onSelect,
  onDownload,
}: ModelPickerCardProps): ReactElement {
  const status = useModelStatus(model);
  const sessionStatus = useSessionStatus(model.id);
  const handlersByStatus: Partial<Record<ModelStatus, (model: Model) => void>> =
    { ready: onSelect, absent: onDownload };
  return (
    <ModelCard
      model={model}
      onPress={handlersByStatus[status]}
      onDownload={onDownload}
      isHighlighted={sessionStatus === 'ready' || sessionStatus === 'loading'}
    >
      {sessionStatus !== 'idle' && <LoadStatus onRetry={onSelect} />}
    </ModelCard>
  );
}

import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppContext';
import { useLoadedModel } from '../../hooks/useLoadedModel';
import { getRecommendedParams } from '../../services/inference/generationParams';
import type { ConversationTask } from '../../types/conversation';
import { Chip } from '../shared/Chip';
import { GenerationParamsSheet } from '../shared/GenerationParamsSheet';

/** Shows the temperature, and opens the stored parameters of the loaded model. */
export function ParamsChip({
  task,
}: {
  task: ConversationTask;
}): ReactElement | null {
  const { t } = useTranslation();
  const model = useLoadedModel(task);
  const paramsByModel = useAppStore('settings', state => state.paramsByModel);
  const setModelParams = useAppStore('settings', state => state.setModelParams);
  const [isOpen, setIsOpen] = useState(false);
  if (model === null) {
    return null;
  }
  const recommendedParams = getRecommendedParams(model);
  const params = paramsByModel[model.id] ?? recommendedParams;
  const { temperature } = params;
  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        label={
          Number.isInteger(temperature)
            ? temperature.toFixed(1)
            : String(temperature)
        }
        aria-label={t('params.title')}
        onPress={() => setIsOpen(true)}
      />
      <GenerationParamsSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        subtitle={model.name}
        params={params}
        recommendedParams={recommendedParams}
        onChange={changedParams => setModelParams(model.id, changedParams)}
        onReset={() => setModelParams(model.id, null)}
      />
    </>
  );
}

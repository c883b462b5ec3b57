import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccentName } from '../../theme/themes';
import {
  generationParamsSchema,
  type GenerationParams,
} from '../../types/model';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { SliderRow } from './SliderRow';

const SLIDER_STEPS: Record<keyof GenerationParams, number> = {
  temperature: 0.05,
  topK: 1,
  topP: 0.01,
  maxTokens: 16,
};
const PARAM_NAMES = generationParamsSchema.keyof().options;

interface GenerationParamsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  params: GenerationParams;
  /** Reset is disabled while `params` equals these. */
  recommendedParams: GenerationParams;
  /** Receives valid parameters after every change. */
  onChange: (params: GenerationParams) => void;
  onReset: () => void;
  /** Such as the model's name. */
  subtitle?: string;
  accent?: AccentName;
  /** Further fields, below the sliders. */
  children?: ReactNode;
}

export function GenerationParamsSheet({
  params,
  recommendedParams,
  onChange,
  onReset,
  children,
  ...sheetProps
}: GenerationParamsSheetProps): ReactElement {
  const { t } = useTranslation();
  const isRecommended = PARAM_NAMES.every(
    name => params[name] === recommendedParams[name],
  );
  return (
    <Sheet
      {...sheetProps}
      title={t('params.title')}
      icon={SlidersHorizontal}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            icon={RotateCcw}
            label={t('reset')}
            isDisabled={isRecommended}
            onPress={onReset}
          />
          <Button label={t('done')} onPress={sheetProps.onClose} />
        </ButtonRow>
      }
    >
      {PARAM_NAMES.map(name => (
        <SliderRow
          key={name}
          label={t(`params.${name}.label`)}
          description={t(`params.${name}.description`)}
          value={params[name]}
          min={generationParamsSchema.shape[name].minValue!}
          max={generationParamsSchema.shape[name].maxValue!}
          step={SLIDER_STEPS[name]}
          accent={sheetProps.accent}
          onChange={value => onChange({ ...params, [name]: value })}
        />
      ))}
      {children}
    </Sheet>
  );
}

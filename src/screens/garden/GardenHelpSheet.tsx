import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/shared/AppText';
import { Sheet } from '../../components/shared/Sheet';
import type { GardenState } from '../../types/garden';
import { GardenRuleList } from './GardenRuleList';
import { PlantCollection } from './PlantCollection';

interface GardenHelpSheetProps {
  isOpen: boolean;
  tally: GardenState['harvestTally'];
  onClose: () => void;
}

export function GardenHelpSheet({
  tally,
  ...sheetProps
}: GardenHelpSheetProps): ReactElement {
  const { t } = useTranslation('garden');
  return (
    <Sheet
      {...sheetProps}
      title={t('help.title')}
      icon={CircleQuestionMark}
      accent="garden"
    >
      <GardenRuleList />
      <PlantCollection tally={tally} />
      <AppText variant="caption" tone="muted" isCentered>
        {t('help.otherPlants')}
      </AppText>
    </Sheet>
  );
}

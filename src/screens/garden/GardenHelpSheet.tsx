import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { ListRow } from '../../components/shared/ListRow';
import { Sheet } from '../../components/shared/Sheet';
import type { GardenState } from '../../types/garden';
import { MOVE_VISUALS } from './moveVisuals';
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
    <Sheet {...sheetProps} title={t('help.title')} accent="garden">
      <View>
        {(['plant', 'water', 'harvest'] as const).map(kind => (
          <ListRow
            key={kind}
            {...MOVE_VISUALS[kind]}
            title={t(`help.${kind}.title`)}
            description={t(`help.${kind}.body`)}
          />
        ))}
      </View>
      <PlantCollection tally={tally} />
      <AppText variant="caption" tone="muted" isCentered>
        {t('help.otherPlants')}
      </AppText>
    </Sheet>
  );
}

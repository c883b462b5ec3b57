import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/shared/Chip';
import { Panel } from '../../../components/shared/Panel';
import { useAppStore, useServices } from '../../../hooks/useAppContext';
import { openMapSearch } from '../../../services/actions/runDeviceAction';
import { AppError } from '../../../utils/appError';
import { SKILL_VISUALS } from '../skillVisuals';
import { StepHeader } from './StepHeader';

interface MapCardProps {
  query: string;
  onShowDetails: () => void;
}

export function MapCard({ query, onShowDetails }: MapCardProps): ReactElement {
  const { t } = useTranslation('skills');
  const services = useServices();
  const showError = useAppStore('notices', state => state.showError);
  const { accent } = SKILL_VISUALS.map;

  async function openMap(): Promise<void> {
    const outcome = await openMapSearch(query, services);
    if (outcome !== 'done') {
      throw new AppError(
        outcome === 'offline' ? 'offline' : 'linkUnavailable',
        `Map search ended with outcome=${outcome}`,
      );
    }
  }

  return (
    <Panel accent={accent}>
      <StepHeader
        {...SKILL_VISUALS.map}
        overline={t('builtIn.map.name')}
        title={query}
        onShowDetails={onShowDetails}
        trailing={
          <Chip
            isSelected
            accent={accent}
            icon={ArrowUpRight}
            label={t('map.open')}
            aria-label={t('map.openLabel', { query })}
            onPress={() => openMap().catch(showError)}
          />
        }
      />
    </Panel>
  );
}

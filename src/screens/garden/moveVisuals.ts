import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Sprout from 'lucide-react-native/icons/sprout';
import Wheat from 'lucide-react-native/icons/wheat';
import type { AccentName } from '../../theme/themes';
import type { GardenMove } from '../../types/garden';

export const MOVE_VISUALS: Record<
  GardenMove['kind'],
  { icon: LucideIcon; accent: AccentName }
> = {
  plant: { icon: Sprout, accent: 'garden' },
  water: { icon: Droplets, accent: 'actions' },
  harvest: { icon: Wheat, accent: 'warning' },
};

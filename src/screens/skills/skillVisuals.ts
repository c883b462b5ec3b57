import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Globe from 'lucide-react-native/icons/globe';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { BuiltInSkillId } from '../../services/skills/builtInSkills';
import type { AccentName } from '../../theme/themes';
import type { Skill, SkillTool } from '../../types/skill';

export interface SkillVisual {
  icon: LucideIcon;
  accent: AccentName;
}

export const SKILL_VISUALS: Record<
  BuiltInSkillId | SkillTool['kind'] | 'instructions',
  SkillVisual
> = {
  wikipedia: { icon: BookOpen, accent: 'skills' },
  map: { icon: MapPin, accent: 'audio' },
  summary: { icon: Sparkles, accent: 'primary' },
  http: { icon: Globe, accent: 'image' },
  card: { icon: LayoutTemplate, accent: 'primary' },
  device: { icon: Smartphone, accent: 'actions' },
  instructions: { icon: ScrollText, accent: 'promptLab' },
};

/** A loaded skill looks like its first tool. */
export function getSkillVisual({ id, source, manifest }: Skill): SkillVisual {
  return SKILL_VISUALS[
    source === 'builtin'
      ? (id as BuiltInSkillId)
      : (manifest.tools[0]?.kind ?? 'instructions')
  ];
}

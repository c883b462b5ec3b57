import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { getToneColor, type Tone } from '../../theme/themes';
import { ICON_STROKE_WIDTH } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface IconProps {
  /** The default export of `lucide-react-native/icons/<name>`. */
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Fills the outline, as for the stop square. */
  isFilled?: boolean;
}

/** A decorative icon; the control around it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 18,
  tone = 'overline',
  isFilled = false,
}: IconProps): ReactElement {
  const color = getToneColor(useTheme(), tone);
  return (
    <Glyph
      size={size}
      color={color}
      fill={isFilled ? color : 'none'}
      strokeWidth={ICON_STROKE_WIDTH}
      style={ICON_STYLE}
      aria-hidden
    />
  );
}

const ICON_STYLE = { flexShrink: 0 };

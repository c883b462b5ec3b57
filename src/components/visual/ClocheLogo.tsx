import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** The drawing of assets/logo.svg in the theme's colours. */
export function ClocheLogo({ size = 38 }: { size?: number }): ReactElement {
  const { primary, success } = useTheme().accents;
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Path
        d="M10 41V24a14 14 0 0 1 28 0v17"
        fill={primary.tint}
        stroke={primary.fill}
        strokeWidth={2.6}
      />
      <Path d="M5.5 41.5h37" stroke={primary.fill} strokeWidth={2.8} />
      <Circle cx={24} cy={7} r={2.8} fill={primary.fill} />
      <Path d="M24 38.5V29" stroke={success.fill} strokeWidth={2.2} />
      <Path
        d="M24 31.5c-5.6.4-8.8-2.6-8.8-8 5.6-.4 8.8 2.6 8.8 8Z"
        fill={success.fill}
      />
      <Path d="M24 29c-.4-6 3-9.6 9-9.4.4 6-3 9.6-9 9.4Z" fill={success.fill} />
    </Svg>
  );
}

import { memo, useId, type ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { PALETTE } from './palette';

interface SoilArtProps {
  size: number;
  isWet: boolean;
  isPlanted: boolean;
}

export const SoilArt = memo(function SoilArt({
  size,
  isWet,
  isPlanted,
}: SoilArtProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect
        width={100}
        height={100}
        rx={13}
        fill={isWet ? PALETTE.wetSoilEdge : PALETTE.drySoilEdge}
      />
      <Rect
        width={100}
        height={95}
        rx={13}
        fill={isWet ? PALETTE.wetSoil : PALETTE.drySoil}
      />
      <Path
        d="M12 27Q31 24 50 27T88 27M12 45Q31 48 50 45T88 45M12 63Q31 60 50 63T88 63"
        stroke={isWet ? PALETTE.wetFurrow : PALETTE.dryFurrow}
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
      {isWet ? (
        <Path
          d="M13 76H21M17 81H22M79 72H87M16 54H20"
          stroke={PALETTE.water}
          strokeWidth={1.6}
          strokeLinecap="round"
          opacity={0.5}
        />
      ) : (
        <>
          <Ellipse cx={17} cy={80} rx={3} ry={2} fill={PALETTE.pebble} />
          <Circle cx={23} cy={84} r={1.2} fill={PALETTE.pebble} />
          <Ellipse cx={84} cy={73} rx={2} ry={1.4} fill={PALETTE.pebble} />
        </>
      )}
      {isPlanted && (
        <Ellipse
          cx={50}
          cy={80}
          rx={21}
          ry={5.5}
          fill={PALETTE.shadow}
          opacity={0.3}
        />
      )}
    </Svg>
  );
});

const GRASS_TUFT_POSITIONS = [
  [18, 2.6],
  [52, 2.6],
  [83, 2.6],
  [1.7, 24],
  [98.3, 42],
  [1.7, 72],
  [98.3, 80],
  [30, 98],
  [72, 98],
];
const CLOVER_POSITIONS = [
  [34.1, 34.1],
  [65.9, 65.9],
  [65.9, 2],
  [2, 65.9],
  [98, 34.1],
];

interface LawnArtProps {
  size: number;
}

export const LawnArt = memo(function LawnArt({
  size,
}: LawnArtProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={PALETTE.grassLight} />
          <Stop offset="1" stopColor={PALETTE.grassDark} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={5.5} fill={PALETTE.grassEdge} />
      <Rect width={100} height={98.8} rx={5.5} fill={`url(#${gradientId})`} />
      <Path
        d={GRASS_TUFT_POSITIONS.map(
          ([x, y]) => `M${x} ${y}l-.8-1.2m.8 1.2v-1.6m0 1.6l.8-1.2`,
        ).join('')}
        stroke={PALETTE.grassBlade}
        strokeWidth={0.35}
        strokeLinecap="round"
      />
      {CLOVER_POSITIONS.map(([x, y], index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={0.55}
          fill={PALETTE.ripeOutline}
          stroke="#FFFFFF"
          strokeWidth={0.55}
        />
      ))}
    </Svg>
  );
});

import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { PALETTE } from './palette';

// All plants are drawn in a 100 by 100 view box and stand on (50, 80).

interface StemProps {
  topY: number;
  width?: number;
}

export function Stem({ topY, width = 3.6 }: StemProps): ReactElement {
  return (
    <Path
      d={`M50 80Q48.5 ${(80 + topY) / 2} 50 ${topY}`}
      stroke={PALETTE.stem}
      strokeWidth={width}
      strokeLinecap="round"
      fill="none"
    />
  );
}

const LEAF_PATHS = {
  oval: 'M0 0C-7.5-5-6.5-15 0-21C6.5-15 7.5-5 0 0Z',
  blade: 'M0 0C-6-9-4-24 0-33C4-24 6-9 0 0Z',
  lobed:
    'M0 0C-9 1-13-6-8-9C-13-13-9-19-4-17C-3-24 3-24 4-17C9-19 13-13 8-9C13-6 9 1 0 0Z',
  frond:
    'M0 0L-1-10C-8-10-9-16-3-15C-9-19-7-24-2-21C-4-30 4-30 2-21C7-24 9-19 3-15C9-16 8-10 1-10Z',
};

interface LeafProps {
  shape?: keyof typeof LEAF_PATHS;
  x?: number;
  y: number;
  /** Degrees clockwise from upright. Leaves on the right catch the light. */
  angle?: number;
  scale?: number;
}

export function Leaf({
  shape = 'oval',
  x = 50,
  y,
  angle = 0,
  scale = 1,
}: LeafProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>
      <Path
        d={LEAF_PATHS[shape]}
        fill={angle > 0 ? PALETTE.leafLight : PALETTE.leaf}
      />
      <Path
        d="M0-2V-14"
        stroke={PALETTE.leafVein}
        strokeWidth={0.9}
        strokeLinecap="round"
        opacity={0.55}
      />
    </G>
  );
}

export function LeafPair({
  y,
  angle = 58,
  ...leafProps
}: LeafProps): ReactElement {
  return (
    <>
      <Leaf {...leafProps} y={y} angle={-angle} />
      <Leaf {...leafProps} y={y - 2} angle={angle} />
    </>
  );
}

interface PetalRingProps {
  x?: number;
  y: number;
  count: number;
  length: number;
  width: number;
  fill: string;
  stroke?: string;
  /** Turns the ring by half a petal, for the ring behind another one. */
  isOffset?: boolean;
  isPointed?: boolean;
}

export function PetalRing({
  x = 50,
  y,
  count,
  length,
  width,
  fill,
  stroke,
  isOffset,
  isPointed,
}: PetalRingProps): ReactElement {
  const tipWidth = isPointed ? width * 0.7 : width;
  const tipY = isPointed ? -length * 0.8 : -length;
  const petalPath = `M0 0C${-width} ${-length * 0.45} ${-tipWidth} ${tipY} 0 ${-length}C${tipWidth} ${tipY} ${width} ${-length * 0.45} 0 0Z`;
  return (
    <G
      transform={`translate(${x} ${y})`}
      fill={fill}
      stroke={stroke}
      strokeWidth={0.6}
    >
      {Array.from({ length: count }, (_, index) => (
        <Path
          key={index}
          d={petalPath}
          transform={`rotate(${((index + (isOffset ? 0.5 : 0)) * 360) / count})`}
        />
      ))}
    </G>
  );
}

interface BudProps {
  y: number;
  fill: string;
}

/** A closed flower whose colour shows between two sepals. `y` is its base. */
export function Bud({ y, fill }: BudProps): ReactElement {
  return (
    <G transform={`translate(50 ${y})`}>
      <Path d="M0 0C-10-3-8-15 0-20C8-15 10-3 0 0Z" fill={fill} />
      <Path d="M0 1C-8 0-10-7-7.5-13C-3-10 0-6 0 1Z" fill={PALETTE.leaf} />
      <Path d="M0 1C8 0 10-7 7.5-13C3-10 0-6 0 1Z" fill={PALETTE.bud} />
    </G>
  );
}

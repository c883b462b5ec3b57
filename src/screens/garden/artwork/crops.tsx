import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PALETTE } from './palette';
import type { PlantDrawing } from './plantDrawing';
import { Leaf, LeafPair, PetalRing, Stem } from './PlantParts';

function drawCarrotTop(y: number, scale: number): ReactElement {
  return (
    <>
      <LeafPair shape="frond" y={y + 1} angle={36} scale={scale * 0.9} />
      <Leaf shape="frond" y={y} scale={scale} />
    </>
  );
}

export const CARROT: PlantDrawing = {
  color: '#FF8C2E',
  seedColor: '#D6B98A',
  stages: [
    <LeafPair shape="frond" y={81} angle={24} scale={0.85} />,
    <>
      {drawCarrotTop(73, 1.35)}
      <Path d="M42 80C41 69 59 69 58 80Q50 83 42 80Z" fill="#FF9F45" />
    </>,
    <>
      {drawCarrotTop(42, 1.35)}
      <Path
        d="M37 47C36 36 64 36 63 47C62 59 58 71 54.5 81Q50 83 45.5 81C42 71 38 59 37 47Z"
        fill="#FF8C2E"
      />
      <Path
        d="M58 41C65 44 63 52 54.5 81L51 82C56 66 60 52 58 41Z"
        fill="#EC7216"
      />
      <Path
        d="M39 51H47M53 59H59M43 67H49"
        stroke="#CF5F0E"
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path
        d="M41.5 46Q42.5 43 46 42.5"
        stroke="#FFC48C"
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
    </>,
  ],
};

const BERRY_SEED_POSITIONS = [
  [-6, 5],
  [0, 6],
  [6, 5],
  [-3.5, 11],
  [3.5, 11],
  [0, 16],
];

function drawBerry(
  x: number,
  y: number,
  angle: number,
  scale: number,
): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>
      <Path d="M0-1C-17-5-12 16 0 22C12 16 17-5 0-1Z" fill="#F23F4D" />
      <Path d="M7-1C15 2 11 16 0 22C7 15 10 6 7-1Z" fill="#D22A3C" />
      {BERRY_SEED_POSITIONS.map(([seedX, seedY], index) => (
        <Ellipse
          key={index}
          cx={seedX}
          cy={seedY}
          rx={0.8}
          ry={1.2}
          fill="#FFE9A6"
        />
      ))}
      <Path
        d="M0-5L3-3L9-3L5 0L6 3L1.5 1.5L0 4L-1.5 1.5L-6 3L-5 0L-9-3L-3-3Z"
        fill={PALETTE.leafLight}
      />
    </G>
  );
}

function drawBlossom(x: number, y: number): ReactElement {
  return (
    <>
      <PetalRing
        x={x}
        y={y}
        count={5}
        length={8.5}
        width={5.5}
        fill="#FFF8F0"
      />
      <Circle cx={x} cy={y} r={2.6} fill="#FFCF40" />
    </>
  );
}

function drawStrawberryLeaves(y: number, scale: number): ReactElement {
  return (
    <>
      <Stem topY={y} width={3} />
      <LeafPair shape="lobed" y={y + 3} angle={68} scale={scale} />
      <Leaf shape="lobed" y={y} scale={scale} />
    </>
  );
}

export const STRAWBERRY: PlantDrawing = {
  color: '#F23F4D',
  seedColor: '#F2D479',
  stages: [
    drawStrawberryLeaves(69, 0.55),
    <>
      {drawStrawberryLeaves(59, 1)}
      {drawBlossom(36, 66)}
      {drawBlossom(62, 47)}
    </>,
    <>
      {drawStrawberryLeaves(43, 1.35)}
      {drawBerry(34, 52, 14, 1.15)}
      {drawBerry(65, 50, -12, 1.3)}
      {drawBlossom(58, 30)}
    </>,
  ],
};

function drawGourd(
  scale: number,
  [outerFill, middleFill, innerFill]: [string, string, string],
): ReactElement {
  return (
    <G transform={`translate(50 82) scale(${scale})`}>
      <Path
        d="M3-44C12-56 22-50 17-45C13-42 12-49 20-52"
        stroke={PALETTE.leafLight}
        strokeWidth={1.6}
        strokeLinecap="round"
        fill="none"
      />
      {[-15, 15].map(x => (
        <Ellipse key={x} cx={x} cy={-22} rx={15} ry={20} fill={outerFill} />
      ))}
      {[-8, 8].map(x => (
        <Ellipse
          key={x}
          cx={x}
          cy={-22}
          rx={13}
          ry={21.5}
          fill={middleFill}
          stroke={outerFill}
        />
      ))}
      <Ellipse cy={-21.5} rx={9} ry={22} fill={innerFill} stroke={outerFill} />
      <Path
        d="M-4-41C-3-46-4-50-6-53L1-55C3-50 3-46 4-41Q0-39-4-41Z"
        fill={PALETTE.leafVein}
      />
    </G>
  );
}

export const PUMPKIN: PlantDrawing = {
  color: '#FF9A2E',
  seedColor: '#FBF0D2',
  stages: [
    <>
      <Stem topY={68} />
      <LeafPair shape="lobed" y={71} angle={60} scale={0.7} />
    </>,
    <>
      <LeafPair shape="lobed" y={68} angle={56} scale={1.2} />
      {drawGourd(0.5, ['#6FA23C', '#9CC653', '#BDDC6E'])}
      <PetalRing
        x={68}
        y={50}
        count={5}
        length={8}
        width={5}
        fill="#FFD23F"
        isPointed
      />
    </>,
    <>
      <LeafPair shape="lobed" y={50} angle={52} scale={1.45} />
      {drawGourd(1, ['#DF6B12', '#F7861F', '#FFA23C'])}
    </>,
  ],
};

import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PALETTE } from './palette';
import type { PlantDrawing } from './plantDrawing';
import { Bud, Leaf, LeafPair, PetalRing, Stem } from './PlantParts';

/** Sunflower seeds lie on a spiral with this angle between neighbours. */
const GOLDEN_ANGLE_RADIANS = 2.4;

export const SUNFLOWER: PlantDrawing = {
  color: '#FFC933',
  seedColor: '#E9DCC0',
  stages: [
    <>
      <Stem topY={62} />
      <LeafPair y={64} scale={0.9} angle={62} />
    </>,
    <>
      <Stem topY={40} />
      <LeafPair y={72} />
      <LeafPair y={58} scale={0.7} />
      <PetalRing
        y={36}
        count={10}
        length={11}
        width={4}
        fill="#FFD23F"
        isPointed
      />
      <PetalRing
        y={36}
        count={10}
        length={9}
        width={4}
        fill={PALETTE.leafLight}
        isPointed
        isOffset
      />
      <Circle cx={50} cy={36} r={5} fill={PALETTE.leafVein} />
    </>,
    <>
      <Stem topY={40} width={4.4} />
      <LeafPair y={75} scale={1.15} angle={64} />
      <PetalRing
        y={34}
        count={13}
        length={28}
        width={8}
        fill="#F5A524"
        isPointed
        isOffset
      />
      <PetalRing
        y={34}
        count={13}
        length={25}
        width={7.5}
        fill="#FFD23F"
        isPointed
      />
      <Circle cx={50} cy={34} r={11.5} fill="#5B3517" />
      {Array.from({ length: 26 }, (_, index) => (
        <Circle
          key={index}
          cx={
            50 +
            1.85 *
              Math.sqrt(index + 0.5) *
              Math.cos(index * GOLDEN_ANGLE_RADIANS)
          }
          cy={
            34 +
            1.85 *
              Math.sqrt(index + 0.5) *
              Math.sin(index * GOLDEN_ANGLE_RADIANS)
          }
          r={0.95}
          fill="#A4702F"
        />
      ))}
    </>,
  ],
};

export const TULIP: PlantDrawing = {
  color: '#F7668F',
  seedColor: '#E3B184',
  stages: [
    <LeafPair shape="blade" y={81} angle={18} scale={0.8} />,
    <>
      <Stem topY={46} />
      <LeafPair shape="blade" y={81} angle={30} />
      <Path d="M50 49C40 47 42 33 50 27C58 33 60 47 50 49Z" fill="#F78FAE" />
      <Path
        d="M50 49C40 47 42 35 47 30C47 38 50 42 55 46C54 48 52 49 50 49Z"
        fill={PALETTE.bud}
      />
    </>,
    <>
      <Stem topY={42} width={4} />
      <LeafPair shape="blade" y={81} angle={34} scale={1.2} />
      <Path d="M50 46C36 40 38 18 50 9C62 18 64 40 50 46Z" fill="#D9406F" />
      <Path d="M51 47C66 47 71 30 67 13C54 17 44 33 51 47Z" fill="#F7668F" />
      <Path d="M52 47C34 49 29 30 33 13C47 17 59 33 52 47Z" fill="#FF8FB0" />
      <Path
        d="M37 22C36 28 37 34 40 38"
        stroke="#FFD0DE"
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
    </>,
  ],
};

const ROSE_THORNS = (
  <Path
    d="M48 66L43.5 63.5L48 62ZM51 56L55.5 53.5L51 52Z"
    fill={PALETTE.stem}
  />
);

export const ROSE: PlantDrawing = {
  color: '#EE4352',
  seedColor: '#D9825F',
  stages: [
    <>
      <Stem topY={62} width={3} />
      <LeafPair y={70} scale={0.6} angle={72} />
      <Leaf y={64} scale={0.65} />
    </>,
    <>
      <Stem topY={44} width={3.2} />
      {ROSE_THORNS}
      <Leaf y={74} angle={62} scale={0.9} />
      <Leaf y={60} angle={-58} scale={0.8} />
      <Bud y={45} fill="#EE4352" />
    </>,
    <>
      <Stem topY={42} />
      {ROSE_THORNS}
      <LeafPair y={76} angle={66} />
      <LeafPair y={44} angle={104} scale={1.25} />
      <PetalRing y={32} count={6} length={23} width={17} fill="#C9283C" />
      <PetalRing
        y={32}
        count={5}
        length={17}
        width={14}
        fill="#EE4352"
        stroke="#B01F33"
        isOffset
      />
      <Circle
        cx={50}
        cy={32}
        r={9.5}
        fill="#FF6B74"
        stroke="#B01F33"
        strokeWidth={0.6}
      />
      <Path
        d="M50 32C52 30 54 33 52 35C49 38 44 35 45 31C46 25 55 25 57 31"
        stroke="#B01F33"
        strokeWidth={1.5}
        strokeLinecap="round"
        fill="none"
      />
    </>,
  ],
};

function drawDaisyHead(x: number, y: number, radius: number): ReactElement {
  return (
    <>
      <PetalRing
        x={x}
        y={y}
        count={12}
        length={radius}
        width={radius * 0.24}
        fill="#FFFFFF"
        stroke="#DAD7E6"
      />
      <Circle cx={x} cy={y} r={radius * 0.32} fill="#FFC02E" />
      <Circle
        cx={x - radius * 0.1}
        cy={y - radius * 0.1}
        r={radius * 0.11}
        fill="#FFE595"
      />
    </>
  );
}

const DAISY_SIDE_STEMS = (
  <Path
    d="M50 78Q40 66 29 52M50 78Q62 68 72 50"
    stroke={PALETTE.stem}
    strokeWidth={2.4}
    strokeLinecap="round"
    fill="none"
  />
);

export const DAISY: PlantDrawing = {
  color: '#FFFFFF',
  seedColor: '#D8C9A3',
  stages: [
    <>
      <LeafPair y={80} angle={72} scale={0.75} />
      <LeafPair y={80} angle={26} scale={0.85} />
    </>,
    <>
      <Stem topY={48} width={2.8} />
      <LeafPair y={80} angle={70} scale={0.95} />
      <LeafPair y={78} angle={32} scale={0.8} />
      <Bud y={50} fill="#FFFFFF" />
    </>,
    <>
      <Stem topY={34} width={2.8} />
      {DAISY_SIDE_STEMS}
      <LeafPair y={81} angle={76} />
      {drawDaisyHead(28, 51, 13)}
      {drawDaisyHead(72, 49, 14)}
      {drawDaisyHead(50, 27, 19)}
    </>,
  ],
};

function drawLavenderSpike(
  angle: number,
  height: number,
  floretPairCount: number,
  fills: [string, string],
): ReactElement {
  return (
    <G key={angle} transform={`translate(50 80) rotate(${angle})`}>
      <Path
        d={`M0 0V${-height}`}
        stroke="#7FB58A"
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Ellipse cy={-height - 2} rx={2.2} ry={3.6} fill={fills[1]} />
      {Array.from({ length: floretPairCount }, (_, index) => (
        <G key={index} transform={`translate(0 ${-height + 5 + index * 5.5})`}>
          <Ellipse
            cy={-3}
            rx={2.3}
            ry={3.8}
            fill={fills[0]}
            transform="rotate(-48)"
          />
          <Ellipse
            cy={-3}
            rx={2.3}
            ry={3.8}
            fill={fills[1]}
            transform="rotate(48)"
          />
        </G>
      ))}
    </G>
  );
}

export const LAVENDER: PlantDrawing = {
  color: '#B08CF2',
  seedColor: '#BDB2C9',
  stages: [
    <>
      <LeafPair shape="blade" y={81} angle={42} scale={0.55} />
      <Leaf shape="blade" y={80} scale={0.7} />
    </>,
    <>
      {[-20, 0, 20].map(angle =>
        drawLavenderSpike(angle, 44 - Math.abs(angle) * 0.3, 2, [
          PALETTE.bud,
          '#C9B3F5',
        ]),
      )}
      <LeafPair shape="blade" y={81} angle={54} scale={0.65} />
    </>,
    <>
      {[-33, 33, -16, 16, 0].map(angle =>
        drawLavenderSpike(angle, 66 - Math.abs(angle) * 0.45, 5, [
          '#9468E3',
          '#C0A2FA',
        ]),
      )}
      <LeafPair shape="blade" y={81} angle={62} scale={0.75} />
    </>,
  ],
};

import { Circle } from 'react-native-svg';
import type { PlantDrawing } from './plantDrawing';
import { Bud, LeafPair, PetalRing, Stem } from './PlantParts';

/** Pairs of an outer and an inner petal colour. */
const PETAL_COLORS = [
  ['#5AA5F5', '#A9D3FF'],
  ['#FF8A4C', '#FFC299'],
  ['#DB6FDC', '#F3B5F0'],
  ['#3FCBBF', '#A5F0E6'],
] as const;

/** For a plant without artwork of its own. The same name always gets the same colour. */
export function drawGenericFlower(plant: string): PlantDrawing {
  const nameHash = Array.from(plant).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const [color, innerColor] = PETAL_COLORS[nameHash % PETAL_COLORS.length]!;
  return {
    color,
    seedColor: '#F0D29B',
    stages: [
      <>
        <Stem topY={66} width={3} />
        <LeafPair y={68} scale={0.75} angle={50} />
      </>,
      <>
        <Stem topY={46} width={3.2} />
        <LeafPair y={73} scale={0.9} />
        <LeafPair y={60} scale={0.6} />
        <Bud y={47} fill={color} />
      </>,
      <>
        <Stem topY={40} />
        <LeafPair y={74} scale={1.1} />
        <PetalRing y={33} count={5} length={24} width={14} fill={color} />
        <PetalRing y={33} count={5} length={14} width={7} fill={innerColor} />
        <Circle cx={50} cy={33} r={5.5} fill="#FFE27A" />
      </>,
    ],
  };
}

import { memo, type ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import {
  findSpecies,
  type PlantSpecies,
} from '../../../services/garden/plantNames';
import { CARROT, PUMPKIN, STRAWBERRY } from './crops';
import { DAISY, LAVENDER, ROSE, SUNFLOWER, TULIP } from './flowers';
import { drawGenericFlower } from './genericFlower';
import type { PlantDrawing } from './plantDrawing';

const DRAWINGS: Record<PlantSpecies, PlantDrawing> = {
  sunflower: SUNFLOWER,
  tulip: TULIP,
  rose: ROSE,
  daisy: DAISY,
  lavender: LAVENDER,
  carrot: CARROT,
  strawberry: STRAWBERRY,
  pumpkin: PUMPKIN,
};

function drawSeed({ color, seedColor }: PlantDrawing): ReactElement {
  return (
    <>
      <G transform="rotate(8 63 80)">
        <Rect x={61.5} y={60} width={3} height={20} rx={1.2} fill="#C79B66" />
        <Rect x={54} y={48} width={18} height={15} rx={3} fill="#EAD3A9" />
        <Circle
          cx={63}
          cy={55.5}
          r={4.2}
          fill={color}
          stroke="#A67C4B"
          strokeWidth={0.6}
        />
      </G>
      <Path d="M34 81Q46 68 60 81Q47 85 34 81Z" fill="#8B6445" />
      <G transform="rotate(-28 46 72)">
        <Path
          d="M39 72C39 66 48 66 54 72C48 78 39 78 39 72Z"
          fill={seedColor}
        />
        <Ellipse
          cx={44}
          cy={70.5}
          rx={2.4}
          ry={1}
          fill="#FFFFFF"
          opacity={0.6}
        />
      </G>
    </>
  );
}

interface PlantArtProps {
  plant: string;
  stage: number;
  size: number;
}

export const PlantArt = memo(function PlantArt({
  plant,
  stage,
  size,
}: PlantArtProps): ReactElement {
  const species = findSpecies(plant);
  const drawing =
    species === undefined ? drawGenericFlower(plant) : DRAWINGS[species];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {stage === 0 ? drawSeed(drawing) : drawing.stages[stage - 1]}
    </Svg>
  );
});

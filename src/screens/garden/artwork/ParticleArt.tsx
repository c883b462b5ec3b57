import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { PALETTE } from './palette';

interface ParticleArtProps {
  kind: 'drop' | 'sparkle' | 'soil';
  size: number;
}

export function ParticleArt({ kind, size }: ParticleArtProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 20 20" aria-hidden>
      {kind === 'drop' && (
        <>
          <Path
            d="M10 1C13 6 16 9 16 13A6 6 0 0 1 4 13C4 9 7 6 10 1Z"
            fill={PALETTE.water}
          />
          <Path
            d="M7 13Q7 15 9 16"
            stroke={PALETTE.waterHighlight}
            strokeWidth={1.4}
            strokeLinecap="round"
            fill="none"
          />
        </>
      )}
      {kind === 'sparkle' && (
        <Path
          d="M10 0Q11 9 20 10Q11 11 10 20Q9 11 0 10Q9 9 10 0Z"
          fill={PALETTE.sparkle}
        />
      )}
      {kind === 'soil' && (
        <Circle cx={10} cy={10} r={5} fill={PALETTE.looseSoil} />
      )}
    </Svg>
  );
}

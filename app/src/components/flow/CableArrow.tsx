import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { LinkName } from '@sonnensoll/core/flow';

import { CABLE_LAYOUTS } from './sceneLayout';

export interface CableArrowProps {
  link: LinkName;
  isReversed: boolean;
  color: string;
  arrowColor: string;
}

/** Shows the direction without motion. */
export const CableArrow = memo<CableArrowProps>(
  ({ link, isReversed, color, arrowColor }) => {
    const { x, y, angleDeg } = CABLE_LAYOUTS[link].arrow;
    return (
      <G
        testID={`arrow-${link}${isReversed ? '-reversed' : ''}`}
        transform={`translate(${x} ${y}) rotate(${angleDeg + (isReversed ? 180 : 0)})`}
      >
        <Circle r={8.5} fill={color} />
        <Path
          d="M-1.5-4l4 4-4 4"
          fill="none"
          stroke={arrowColor}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    );
  },
);

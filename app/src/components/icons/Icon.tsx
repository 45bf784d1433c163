import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';

import type { IconName } from './iconPaths';
import { ICON_PATHS } from './iconPaths';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo<IconProps>(({ name, size = 24, color }) => {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={color ?? colors.onSurfaceVariant}
        strokeWidth={size > 40 ? 1.3 : 1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

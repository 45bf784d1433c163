import type { FC, PropsWithChildren } from 'react';
import { useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

export interface MountOnFocusProps extends PropsWithChildren {
  /** Mounts the children although their screen has not been opened yet. */
  isPreloaded: boolean;
}

export const MountOnFocus: FC<MountOnFocusProps> = ({
  isPreloaded,
  children,
}) => {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) {
    setWasFocused(true);
  }
  return (wasFocused || isPreloaded) && children;
};

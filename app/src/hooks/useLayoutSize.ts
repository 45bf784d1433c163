import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's last non-empty size in whole points, and its `onLayout` handler. */
export const useLayoutSize = (): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] => {
  const [size, setSize] = useState<Size>();
  const handleLayout = ({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void => {
    const width = Math.ceil(layout.width);
    const height = Math.ceil(layout.height);
    const hasChanged = width !== size?.width || height !== size.height;
    if (hasChanged && width > 0 && height > 0) {
      setSize({ width, height });
    }
  };
  return [size, handleLayout];
};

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
    if (layout.width > 0 && layout.height > 0) {
      setSize({
        width: Math.ceil(layout.width),
        height: Math.ceil(layout.height),
      });
    }
  };
  return [size, handleLayout];
};

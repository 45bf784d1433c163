import type { FC } from 'react';
import { useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { GLView } from 'expo-gl';

import type { Size } from '@/hooks/useLayoutSize';

import type { Frame, SceneContent } from './scene/HouseRenderer';
import { HouseRenderer } from './scene/HouseRenderer';

export interface HouseCanvasProps extends Frame {
  content: SceneContent;
  size: Size;
}

/** Draws a frame when its props change. Unmounting destroys the GL context. */
export const HouseCanvas: FC<HouseCanvasProps> = ({
  content,
  size,
  camera,
  date,
  timestampMs,
}) => {
  // Android creates a new context whenever the view's surface was destroyed.
  const [gl, setGl] = useState<ExpoWebGLRenderingContext>();
  const rendererRef = useRef<HouseRenderer>(undefined);

  useEffect(() => {
    const renderer = gl && new HouseRenderer(gl, content);
    rendererRef.current = renderer;
    return () => renderer?.dispose();
  }, [gl, content]);

  useEffect(() => {
    const renderFrame = (): void =>
      rendererRef.current?.renderFrame({ camera, date, timestampMs });
    const requestId = requestAnimationFrame(renderFrame);
    // The system may discard the drawing buffer of an app in the background.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        renderFrame();
      }
    });
    return () => {
      cancelAnimationFrame(requestId);
      subscription.remove();
    };
  }, [gl, content, camera, date, timestampMs]);

  return <GLView style={[styles.canvas, size]} onContextCreate={setGl} />;
};

const styles = StyleSheet.create({ canvas: { position: 'absolute' } });

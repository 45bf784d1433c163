import type { FC } from 'react';
import { useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { IsoDate } from '@sonnensoll/core/calendar';
import type { HouseModel } from '@sonnensoll/core/roofs';
import type { PvSystem } from '@sonnensoll/core/system';

import { Legend } from '@/components/charts/Legend';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useScenePalette } from '@/hooks/useScenePalette';
import { useToday } from '@/hooks/useToday';
import { CARD_RADIUS, SPACING } from '@/theme/dimensions';

import { CompassLabels } from './CompassLabels';
import { HouseCanvas } from './HouseCanvas';
import type { SceneContent } from './scene/HouseRenderer';
import { createCamera, createInitialOrbit, moveOrbit } from './scene/orbit';
import { getSolstices } from './sunDay';

export interface HouseViewProps {
  system: PvSystem;
  model: HouseModel;
  date: IsoDate;
  timestampMs: number;
}

const DEGREES_PER_POINT = 0.45;
const ROTATION_STEP_DEG = 30;
const ZOOM_STEP = 1.4;

/** Imports three and expo-gl, so load it with `import()`. */
export const HouseView: FC<HouseViewProps> = ({
  system,
  model,
  date,
  timestampMs,
}) => {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const palette = useScenePalette();
  const [summerSolstice, winterSolstice] = getSolstices(useToday());
  const [size, handleLayout] = useLayoutSize();
  const [orbit, changeOrbit] = useReducer(
    moveOrbit,
    createInitialOrbit(system.faces),
  );
  const aspectRatio = size ? size.width / size.height : 1;
  const camera = useMemo(
    () => createCamera(orbit, aspectRatio),
    [orbit, aspectRatio],
  );
  const { lat, lon } = system;
  const content = useMemo(
    (): SceneContent => ({
      model,
      palette,
      location: { lat, lon },
      referenceArcs: [
        { date: summerSolstice, color: colors.chartConspicuous },
        { date: winterSolstice, color: colors.tertiary },
      ],
    }),
    [model, palette, lat, lon, summerSolstice, winterSolstice, colors],
  );
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .runOnJS(true)
          // A drag that starts vertically scrolls the screen.
          .activeOffsetX([-SPACING, SPACING])
          .onChange(({ changeX, changeY }) =>
            changeOrbit({
              azimuthDeg: changeX * DEGREES_PER_POINT,
              elevationDeg: changeY * DEGREES_PER_POINT,
            }),
          ),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) => changeOrbit({ zoom: scaleChange })),
      ),
    [],
  );

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('house.viewLabel')}
          onLayout={handleLayout}
          style={styles.viewport}
        >
          {size && (
            <>
              <HouseCanvas
                // expo-gl reports a context's size only once, and three expects fresh GL state.
                key={[size.width, size.height, dark].join()}
                content={content}
                size={size}
                camera={camera}
                date={date}
                timestampMs={timestampMs}
              />
              <CompassLabels
                camera={camera}
                cameraAzimuthDeg={orbit.azimuthDeg}
                size={size}
              />
            </>
          )}
        </View>
      </GestureDetector>
      <Legend
        entries={[
          { label: t('house.selectedDay'), color: 'chartActual' },
          { label: t('house.summerSolstice'), color: 'chartConspicuous' },
          { label: t('house.winterSolstice'), color: 'tertiary' },
        ]}
      />
      <Row style={styles.controls}>
        <AppIconButton
          icon="rotate-left"
          label={t('house.rotateLeft')}
          onPress={() => changeOrbit({ azimuthDeg: -ROTATION_STEP_DEG })}
        />
        <AppIconButton
          icon="zoom-out"
          label={t('house.zoomOut')}
          onPress={() => changeOrbit({ zoom: 1 / ZOOM_STEP })}
        />
        <AppIconButton
          icon="zoom-in"
          label={t('house.zoomIn')}
          onPress={() => changeOrbit({ zoom: ZOOM_STEP })}
        />
        <AppIconButton
          icon="rotate-right"
          label={t('house.rotateRight')}
          onPress={() => changeOrbit({ azimuthDeg: ROTATION_STEP_DEG })}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  viewport: {
    width: '100%',
    aspectRatio: 1.1,
    maxHeight: 560,
    marginBottom: 1.5 * SPACING,
  },
  controls: { justifyContent: 'center' },
});

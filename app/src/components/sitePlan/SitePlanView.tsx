import type { FC } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { Building, DetectedFace, SitePlan } from '@sonnensoll/core/roofs';
import { findRoofAt } from '@sonnensoll/core/roofs';

import { AppIconButton } from '@/components/styled/AppIconButton';
import { AppText } from '@/components/styled/AppText';
import { Footnote } from '@/components/styled/Footnote';
import { Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRuntime } from '@/hooks/useRuntime';
import { useScenePalette } from '@/hooks/useScenePalette';
import { CARD_RADIUS, SPACING } from '@/theme/dimensions';

import { AerialLayer } from './AerialLayer';
import { FaceLabels } from './FaceLabels';
import { createViewport, findAerialImage, fromScreenPoint } from './planLayout';
import { PlanLegend } from './PlanLegend';
import { RoofLayer } from './RoofLayer';
import { SelectionLayer } from './SelectionLayer';

export interface SitePlanViewProps {
  plan: SitePlan;
  activeBuilding: Building | null;
  selectedFaceIds: string[];
  /** `face` is unset for a part of the roof that is too small for modules. */
  onRoofPress: (building: Building, face?: DetectedFace) => void;
}

const TAP_TOLERANCE = 12;

/** The roofs from above, over an aerial image if one is bundled for the location. */
export const SitePlanView: FC<SitePlanViewProps> = ({
  plan,
  activeBuilding,
  selectedFaceIds,
  onRoofPress,
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const palette = useScenePalette();
  const { aerialImages = [] } = useRuntime().services;
  const [size, handleLayout] = useLayoutSize();
  const [isZoomedOut, setIsZoomedOut] = useState(false);
  const viewport = useMemo(
    () => size && createViewport(size, activeBuilding, isZoomedOut),
    [size, activeBuilding, isZoomedOut],
  );
  const image = findAerialImage(aerialImages, plan);

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_TOLERANCE)
    .onStart(({ x, y }) => {
      const roof =
        viewport &&
        findRoofAt(
          plan,
          fromScreenPoint(viewport, x, y),
          TAP_TOLERANCE / viewport.pointsPerM,
        );
      if (roof) {
        const { building, faceId } = roof;
        onRoofPress(
          building,
          building.faces.find(({ id }) => id === faceId),
        );
      }
    });

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('wizard.roofs.plan.label')}
          onLayout={handleLayout}
          style={[styles.plan, { backgroundColor: palette.planGround }]}
        >
          {viewport && (
            <Svg
              width={viewport.width}
              height={viewport.height}
              style={StyleSheet.absoluteFill}
            >
              {image && (
                <AerialLayer
                  image={image}
                  origin={plan.center}
                  viewport={viewport}
                />
              )}
              <RoofLayer
                buildings={plan.buildings}
                activeBuildingId={activeBuilding?.id}
                viewport={viewport}
                isOutlineOnly={image !== undefined}
              />
              <SelectionLayer
                buildings={plan.buildings}
                selectedFaceIds={selectedFaceIds}
                viewport={viewport}
              />
              {activeBuilding && !isZoomedOut && (
                <FaceLabels
                  building={activeBuilding}
                  selectedFaceIds={selectedFaceIds}
                  viewport={viewport}
                />
              )}
              <PlanLegend viewport={viewport} />
            </Svg>
          )}
        </View>
      </GestureDetector>
      <Row style={styles.footer}>
        <Fill>
          <AppText>{t('wizard.roofs.plan.hint')}</AppText>
          {image && (
            <Footnote>
              {t('wizard.roofs.plan.credit', { credit: image.credit })}
            </Footnote>
          )}
        </Fill>
        {activeBuilding && (
          <AppIconButton
            icon={isZoomedOut ? 'zoom-in' : 'zoom-out'}
            label={t(isZoomedOut ? 'house.zoomIn' : 'house.zoomOut')}
            onPress={() => setIsZoomedOut(!isZoomedOut)}
          />
        )}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  plan: { width: '100%', aspectRatio: 1.2, maxHeight: 380 },
  footer: { padding: SPACING, paddingLeft: 2 * SPACING },
});

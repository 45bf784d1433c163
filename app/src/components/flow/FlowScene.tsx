import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { FlowFrame, FlowState, LinkName } from '@sonnensoll/core/flow';
import { LINK_NAMES } from '@sonnensoll/core/flow';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import type { FlowPalette } from '@/theme/flowPalettes';

import { Appliances } from './Appliances';
import { BatteryGauge } from './BatteryGauge';
import { CableArrow } from './CableArrow';
import { CableCurrent } from './CableCurrent';
import {
  CABLE_LAYOUTS,
  getSceneOffsetX,
  getSceneViewBox,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './sceneLayout';
import { Scenery } from './Scenery';
import { SkyLayer } from './SkyLayer';

export interface FlowSceneProps {
  frame: FlowFrame;
  hasBattery: boolean;
  palette: FlowPalette;
}

/** The battery and the import keep their colours. Other cables take that of their main source. */
const getCableColorName = (
  link: LinkName,
  { linksW }: FlowState,
): 'solar' | 'battery' | 'grid' => {
  const solarW = linksW.modulesToInverter ?? 0;
  const dischargeW = -(linksW.inverterToBattery ?? 0);
  const gridChargeW = -(linksW.inverterToGrid ?? 0);
  if (link === 'modulesToInverter') {
    return 'solar';
  }
  if (
    link === 'gridToHouse' ||
    (link === 'inverterToGrid' && gridChargeW > 0)
  ) {
    return 'grid';
  }
  return link === 'inverterToBattery' || dischargeW > solarW
    ? 'battery'
    : 'solar';
};

export const FlowScene: FC<FlowSceneProps> = ({
  frame: { state, sky },
  hasBattery,
  palette,
}) => {
  const isOnScreen = useIsOnScreen();
  const isMotionReduced = useIsMotionReduced();
  const cables = LINK_NAMES.filter(
    link => hasBattery || link !== 'inverterToBattery',
  ).map(link => ({
    link,
    path: CABLE_LAYOUTS[link].path,
    powerW: state.linksW[link] ?? 0,
    isKnown: state.linksW[link] !== null,
    color: palette[getCableColorName(link, state)],
  }));
  const activeCables = cables.filter(cable => cable.powerW !== 0);
  const layerProps = {
    width: '100%',
    height: '100%',
    viewBox: getSceneViewBox(hasBattery),
    preserveAspectRatio: 'xMidYMax meet',
    style: StyleSheet.absoluteFill,
  };

  // The current has a layer of its own, so that a frame redraws nothing else.
  return (
    <View aria-hidden style={styles.scene}>
      <Svg {...layerProps}>
        <G transform={`translate(${getSceneOffsetX(hasBattery)} 0)`}>
          <SkyLayer sky={sky} palette={palette} />
        </G>
        <Scenery
          palette={palette}
          hasBattery={hasBattery}
          isProducing={Boolean(state.linksW.modulesToInverter)}
        />
        {cables.map(({ link, path, powerW, isKnown, color }) => (
          <Path
            key={link}
            d={path}
            fill="none"
            stroke={powerW === 0 ? palette.cable : color}
            strokeWidth={powerW === 0 ? 3 : 7}
            strokeOpacity={powerW === 0 ? 1 : palette.activeCableOpacity}
            strokeLinecap="round"
            strokeDasharray={isKnown ? undefined : '3 7'}
          />
        ))}
      </Svg>
      {isOnScreen && !isMotionReduced && (
        <Svg {...layerProps} testID="flow-current">
          {cables.map(({ link, path, powerW }) => (
            <CableCurrent
              key={link}
              path={path}
              powerW={powerW}
              color={palette.current}
            />
          ))}
        </Svg>
      )}
      <Svg {...layerProps}>
        <Appliances palette={palette} />
        {hasBattery && <BatteryGauge socPct={state.socPct} palette={palette} />}
        {activeCables.map(({ link, powerW, color }) => (
          <CableArrow
            key={link}
            link={link}
            isReversed={powerW < 0}
            color={color}
            arrowColor={palette.device}
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  scene: { width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT },
});

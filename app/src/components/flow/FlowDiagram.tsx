import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FlowFrame } from '@sonnensoll/core/flow';
import { W_PER_KW } from '@sonnensoll/core/flow';

import { AppText } from '@/components/styled/AppText';
import type { StatusPillProps } from '@/components/styled/StatusPill';
import { StatusPill } from '@/components/styled/StatusPill';
import { useFlowPalette } from '@/hooks/useFlowPalette';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme/dimensions';
import { DARK_FLOW_PALETTE } from '@/theme/flowPalettes';
import { UNKNOWN_VALUE } from '@/utils/getFormatter';

import { describeFlow } from './describeFlow';
import { FlowScene } from './FlowScene';
import { NodeFigures } from './NodeFigures';
import { SkyFigure } from './SkyFigure';

export interface FlowDiagramProps {
  frame: FlowFrame;
  hasBattery: boolean;
  /** The weather, and how certain the values are. */
  caption?: string;
  status?: StatusPillProps;
}

export const FlowDiagram: FC<FlowDiagramProps> = ({
  frame,
  hasBattery,
  caption,
  status,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const themePalette = useFlowPalette();
  const { state, sky, actualW, expectedW } = frame;
  const palette = sky.condition === 'night' ? DARK_FLOW_PALETTE : themePalette;
  // Actual and expected output share one unit, so that they compare at a glance.
  const formatOutput = (powerW: number): string =>
    Math.max(actualW ?? 0, expectedW ?? 0) < W_PER_KW
      ? formatter.formatPower(powerW)
      : `${formatter.formatNumber(powerW / W_PER_KW, 1, 1)} kW`;
  const description = [
    status?.label,
    caption,
    describeFlow(t, formatter, frame),
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <View accessible role="img" aria-label={description} testID="flow-diagram">
      <View style={{ backgroundColor: palette.sky[sky.condition] }}>
        <View style={styles.header}>
          <View style={styles.figures}>
            <SkyFigure
              title={t(
                state.isAcOutput ? 'flow.nodes.output' : 'flow.nodes.modules',
              )}
              value={actualW === null ? UNKNOWN_VALUE : formatOutput(actualW)}
              color={palette.onSky}
            />
            {expectedW !== null && (
              <SkyFigure
                title={t('flow.nodes.expected')}
                value={formatOutput(expectedW)}
                color={palette.onSkyVariant}
                align="right"
              />
            )}
            {status && <StatusPill {...status} />}
          </View>
          {caption !== undefined && (
            <AppText
              variant="bodySmall"
              style={{ color: palette.onSkyVariant }}
            >
              {caption}
            </AppText>
          )}
        </View>
        <FlowScene frame={frame} hasBattery={hasBattery} palette={palette} />
      </View>
      <NodeFigures state={state} hasBattery={hasBattery} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2 * SPACING, paddingTop: 1.5 * SPACING },
  figures: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING,
  },
});

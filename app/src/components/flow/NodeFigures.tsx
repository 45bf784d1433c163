import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FlowState } from '@sonnensoll/core/flow';

import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SPACING } from '@/theme/dimensions';
import { UNKNOWN_VALUE } from '@/utils/getFormatter';

import type { Transfer } from './describeFlow';
import { listBatteryTransfers, listGridTransfers } from './describeFlow';
import type { NodeFigureProps } from './NodeFigure';
import { NodeFigure } from './NodeFigure';

export interface NodeFiguresProps {
  state: FlowState;
  hasBattery: boolean;
}

/** The powers of battery, house and grid, each beneath its drawing. */
export const NodeFigures: FC<NodeFiguresProps> = ({ state, hasBattery }) => {
  const { t } = useTranslation();
  const { formatPower, formatPercent } = useFormatter();
  const hasLargeText = useHasLargeText();
  const unknownTexts = {
    value: UNKNOWN_VALUE,
    caption: t('flow.directions.unknown'),
  };

  const formatTransfers = (
    transfers: Transfer[] | null,
  ): Pick<NodeFigureProps, 'value' | 'caption'> => {
    if (!transfers) {
      return unknownTexts;
    }
    const [main, opposite] = transfers;
    const direction = t(`flow.directions.${main?.direction ?? 'idle'}`);
    return {
      value: formatPower(main?.powerW ?? 0),
      caption: opposite
        ? `${direction}\n${t('flow.directions.opposite', { power: formatPower(opposite.powerW) })}`
        : direction,
    };
  };

  return (
    <View style={hasLargeText ? styles.list : styles.row}>
      {hasBattery && (
        <NodeFigure
          title={
            state.socPct === null
              ? t('flow.nodes.battery')
              : `${t('flow.nodes.battery')} ${formatPercent(state.socPct)}`
          }
          color="success"
          {...formatTransfers(listBatteryTransfers(state))}
        />
      )}
      <NodeFigure
        title={t('flow.nodes.house')}
        color="primary"
        {...(state.houseW === null
          ? unknownTexts
          : {
              value: formatPower(state.houseW),
              caption: t('flow.directions.load'),
            })}
      />
      <NodeFigure
        title={t('flow.nodes.grid')}
        color="tertiary"
        {...formatTransfers(listGridTransfers(state))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING, padding: 2 * SPACING },
  row: { flexDirection: 'row', paddingTop: 1.5 * SPACING },
});

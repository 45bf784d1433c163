import type { TFunction } from 'i18next';

import type { FlowFrame, FlowHour, FlowState } from '@sonnensoll/core/flow';
import { MIN_FLOW_W } from '@sonnensoll/core/flow';

import type { Formatter } from '@/utils/getFormatter';

type Direction = 'import' | 'export' | 'charge' | 'discharge';

export interface Transfer {
  direction: Direction;
  powerW: number;
}

/** Lists the active directions, the stronger first. An hour can have both. */
const listTransfers = (...transfers: Transfer[]): Transfer[] =>
  transfers
    .filter(({ powerW }) => powerW >= MIN_FLOW_W)
    .sort((left, right) => right.powerW - left.powerW);

/** Returns null if the grid's power is unknown. */
export const listGridTransfers = ({
  gridImportW,
  gridExportW,
}: FlowState): Transfer[] | null =>
  gridImportW === null || gridExportW === null
    ? null
    : listTransfers(
        { direction: 'import', powerW: gridImportW },
        { direction: 'export', powerW: gridExportW },
      );

/** Returns null if the battery's power is unknown. */
export const listBatteryTransfers = ({
  batteryChargeW,
  batteryDischargeW,
  isAcOutput,
}: FlowState): Transfer[] | null =>
  batteryChargeW === null || batteryDischargeW === null || isAcOutput
    ? null
    : listTransfers(
        { direction: 'charge', powerW: batteryChargeW },
        { direction: 'discharge', powerW: batteryDischargeW },
      );

export const formatHourRange = (
  t: TFunction,
  { clockHour, isRepeated }: FlowHour,
): string =>
  t(isRepeated ? 'flow.replay.repeatedHourRange' : 'flow.replay.hourRange', {
    start: clockHour,
    end: clockHour + 1,
  });

/** Returns the diagram as sentences for a screen reader. */
export const describeFlow = (
  t: TFunction,
  { formatPower, formatPercent }: Formatter,
  { state, actualW, expectedW }: FlowFrame,
): string => {
  const describePower = (
    subject: Direction | 'modules' | 'output' | 'expected' | 'house',
    powerW: number | null,
  ): string[] =>
    powerW === null
      ? []
      : [t(`flow.sentences.${subject}`, { power: formatPower(powerW) })];
  const transfers = [
    ...(listBatteryTransfers(state) ?? []),
    ...(listGridTransfers(state) ?? []),
  ];
  const sentences = [
    ...describePower(state.isAcOutput ? 'output' : 'modules', actualW),
    ...describePower('expected', expectedW),
    ...describePower('house', state.houseW),
    ...transfers.flatMap(({ direction, powerW }) =>
      describePower(direction, powerW),
    ),
  ];
  if (state.socPct !== null) {
    sentences.push(
      t('flow.sentences.soc', { percent: formatPercent(state.socPct) }),
    );
  }
  return sentences.length > 0
    ? sentences.join(' ')
    : t('flow.sentences.unknown');
};

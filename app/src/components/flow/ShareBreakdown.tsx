import type { FC } from 'react';

import { ValueRow } from '@/components/history/ValueRow';
import { AppText } from '@/components/styled/AppText';
import { Fill, Row } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';

import type { EnergyRowProps } from './EnergyRow';
import { EnergyRow } from './EnergyRow';
import { ShareRing } from './ShareRing';

export interface ShareBreakdownProps {
  title: string;
  share: number | null;
  part: EnergyRowProps;
  remainder: EnergyRowProps;
  total: Omit<EnergyRowProps, 'color'>;
}

/** A share as a ring, beside the energies that it divides. */
export const ShareBreakdown: FC<ShareBreakdownProps> = ({
  title,
  share,
  part,
  remainder,
  total,
}) => {
  const { formatKwh } = useFormatter();
  return (
    <Row $gap={1.5}>
      <ShareRing
        label={title}
        share={share}
        color={part.color}
        remainderColor={remainder.color}
      />
      <Fill>
        <AppText variant="titleSmall" color="primary">
          {title}
        </AppText>
        <EnergyRow {...part} />
        <EnergyRow {...remainder} />
        <ValueRow isTotal label={total.label} value={formatKwh(total.kwh)} />
      </Fill>
    </Row>
  );
};

import type { FC } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/styled/AppText';
import { Row } from '@/components/styled/primitives';
import { ValueRow } from '@/components/styled/ValueRow';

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

/** At a font scale of 1. With less room, the energies move beneath the ring. */
const MIN_FIGURES_WIDTH = 150;

/** A share as a ring, beside the energies that it divides. */
export const ShareBreakdown: FC<ShareBreakdownProps> = ({
  title,
  share,
  part,
  remainder,
  total,
}) => {
  const { fontScale } = useWindowDimensions();
  return (
    <Row $gap={1.5} style={styles.row}>
      <ShareRing
        label={title}
        share={share}
        color={part.color}
        remainderColor={remainder.color}
      />
      <View
        style={[styles.figures, { flexBasis: MIN_FIGURES_WIDTH * fontScale }]}
      >
        <AppText variant="titleSmall" color="primary">
          {title}
        </AppText>
        <EnergyRow {...part} />
        <EnergyRow {...remainder} />
        <ValueRow isTotal {...total} />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'center' },
  figures: { flexGrow: 1, flexShrink: 1 },
});

import type { FC } from 'react';

import { AppText } from '@/components/styled/AppText';
import { Fill, Row } from '@/components/styled/primitives';
import type { LabelledValue } from '@/utils/historyRows';

import { Footnote } from './Footnote';

export const ValueRow: FC<LabelledValue> = ({
  label,
  value,
  caption,
  isTotal,
}) => {
  const variant = isTotal ? 'titleSmall' : 'bodyMedium';
  return (
    <Row
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, caption].filter(Boolean).join(', ')}
    >
      <Fill>
        <AppText variant={variant}>{label}</AppText>
        {caption !== undefined && <Footnote>{caption}</Footnote>}
      </Fill>
      <AppText variant={variant}>{value}</AppText>
    </Row>
  );
};

import type { FC } from 'react';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { LabelledValue } from '@/utils/historyRows';

import { AppText } from './AppText';
import { Footnote } from './Footnote';
import { Fill, Row } from './primitives';

export const ValueRow: FC<LabelledValue> = ({
  label,
  value,
  caption,
  isTotal,
}) => {
  const variant = isTotal ? 'titleSmall' : 'bodyMedium';
  const isStacked = useHasLargeText();
  const valueText = <AppText variant={variant}>{value}</AppText>;
  return (
    <Row
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, caption].filter(Boolean).join(', ')}
    >
      <Fill>
        <AppText variant={variant}>{label}</AppText>
        {isStacked && valueText}
        {caption !== undefined && <Footnote>{caption}</Footnote>}
      </Fill>
      {!isStacked && valueText}
    </Row>
  );
};

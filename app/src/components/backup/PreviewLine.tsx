import type { FC } from 'react';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/styled/AppText';
import { Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';

const LINE_STYLES = {
  added: { icon: 'plus', color: 'success' },
  different: { icon: 'alert-triangle', color: 'warning' },
  unchanged: { icon: 'check', color: 'onSurfaceVariant' },
} as const;

export interface PreviewLineProps {
  kind: keyof typeof LINE_STYLES;
  text: string;
}

export const PreviewLine: FC<PreviewLineProps> = ({ kind, text }) => {
  const { colors } = useAppTheme();
  const { icon, color } = LINE_STYLES[kind];
  return (
    <Row>
      <Icon name={icon} size={20} color={colors[color]} />
      <Fill>
        <AppText>{text}</AppText>
      </Fill>
    </Row>
  );
};

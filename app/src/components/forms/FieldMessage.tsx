import type { FC } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/styled/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme/dimensions';

export interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line beneath a field: its error, or else its hint. */
export const FieldMessage: FC<FieldMessageProps> = ({ error, hint }) => {
  useAnnouncement(error);
  return (
    (error ?? hint) !== undefined && (
      <AppText
        role={error ? 'alert' : undefined}
        variant="bodySmall"
        color={error ? 'error' : 'onSurfaceVariant'}
        style={styles.message}
      >
        {error ?? hint}
      </AppText>
    )
  );
};

const styles = StyleSheet.create({
  message: { paddingHorizontal: 2 * SPACING, paddingTop: SPACING / 2 },
});

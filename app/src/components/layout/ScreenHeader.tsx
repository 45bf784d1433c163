import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIconButton } from '@/components/styled/AppIconButton';
import { AppText } from '@/components/styled/AppText';
import { Fill, Row } from '@/components/styled/primitives';
import { SPACING } from '@/theme/dimensions';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Unset on a tab, which has no back arrow. */
  onBack?: () => void;
}

export const ScreenHeader: FC<ScreenHeaderProps> = ({
  title,
  subtitle,
  actions,
  onBack,
}) => {
  const { t } = useTranslation();
  return (
    <Row $gap={0.5} style={[styles.header, !onBack && styles.tabHeader]}>
      {onBack && (
        <AppIconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <Fill>
        <AppText
          role="heading"
          variant={onBack ? 'titleLarge' : 'headlineSmall'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        )}
      </Fill>
      {actions}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 8 * SPACING, padding: SPACING / 2 },
  tabHeader: { paddingLeft: 2 * SPACING, paddingTop: SPACING },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { ListRow } from '@/components/styled/ListRow';
import { Column } from '@/components/styled/primitives';
import { WelcomeArtwork } from '@/components/wizard/WelcomeArtwork';
import { useIsWide } from '@/hooks/useIsWide';
import type { ScreenProps } from '@/types/navigation';

const BENEFIT_ICONS = ['sun', 'euro', 'shield'] as const;

export const WelcomeScreen: FC<ScreenProps<'Welcome'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const align = isWide ? undefined : 'center';
  return (
    <Screen
      footer={
        <>
          <AppButton
            label={t('systems.add')}
            onPress={() => navigation.navigate('SystemWizard')}
          />
          <AppButton
            mode="text"
            label={t('backup.restore.welcome')}
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <Column
        $gap={isWide ? 8 : 3}
        style={[styles.content, isWide && styles.wideContent]}
      >
        <WelcomeArtwork size={isWide ? 340 : 220} />
        <Column $gap={3} style={isWide && styles.wideText}>
          <Column $gap={0.5}>
            <AppText role="heading" variant="displaySmall" align={align}>
              {t('common.appName')}
            </AppText>
            <AppText variant="bodyLarge" color="onSurfaceVariant" align={align}>
              {t('common.welcome.claim')}
            </AppText>
          </Column>
          <Column $gap={0.5}>
            {BENEFIT_ICONS.map(icon => (
              <ListRow
                key={icon}
                icon={icon}
                title={t(`common.welcome.${icon}.title`)}
                description={t(`common.welcome.${icon}.description`)}
              />
            ))}
          </Column>
        </Column>
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  wideContent: { flexDirection: 'row', alignItems: 'center' },
  wideText: { flex: 1, maxWidth: 460 },
});

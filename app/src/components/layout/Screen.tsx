import type { FC, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useContext } from 'react';
import type { RefreshControlProps } from 'react-native';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';

import { useIsWide } from '@/hooks/useIsWide';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { FORM_MAX_WIDTH, SPACING } from '@/theme/dimensions';

import type { ScreenHeaderProps } from './ScreenHeader';
import { ScreenHeader } from './ScreenHeader';

export interface ScreenLayoutProps
  extends PropsWithChildren, Partial<Omit<ScreenHeaderProps, 'onBack'>> {
  /** Stays above the keyboard. Holds the main button. */
  footer?: ReactNode;
  /** Limits the width on tablets, for forms and running text. */
  isNarrow?: boolean;
  /** Set if the child is a list that scrolls by itself. */
  hasOwnScrolling?: boolean;
  /** A new value scrolls back to the top. */
  scrollKey?: string | number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** The frame of every screen: safe area, app bar, scrolling content and footer. */
export const Screen: FC<ScreenLayoutProps> = ({
  title,
  subtitle,
  actions,
  footer,
  isNarrow,
  hasOwnScrolling,
  scrollKey,
  refreshControl,
  children,
}) => {
  const navigation = useStackNavigation();
  const isTab = useContext(TabBarLayoutContext) !== undefined;
  const isWide = useIsWide();
  // `SafeAreaView` gets its insets only once attached, so a preloaded tab would jump.
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    // The tab bar covers the inset of its own edge.
    paddingBottom: isTab && !isWide ? 0 : insets.bottom,
    paddingLeft: isTab && isWide ? 0 : insets.left,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.fill, safeAreaPadding]}>
        {title !== undefined && (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            actions={actions}
            onBack={isTab ? undefined : () => navigation.goBack()}
          />
        )}
        {hasOwnScrolling ? (
          <View style={[styles.fill, styles.list, isNarrow && styles.narrow]}>
            {children}
          </View>
        ) : (
          <ScrollView
            key={scrollKey}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, isNarrow && styles.narrow]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.footer, styles.narrow]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 2 * SPACING,
    padding: 2 * SPACING,
    paddingTop: SPACING,
  },
  list: { paddingHorizontal: 2 * SPACING },
  narrow: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
  footer: {
    gap: SPACING,
    paddingHorizontal: 2 * SPACING,
    paddingVertical: 1.5 * SPACING,
  },
});

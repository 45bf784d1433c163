import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';

/** The gap between the rows of a FlashList. */
export const RowSeparator: FC = () => <View style={styles.separator} />;

const styles = StyleSheet.create({ separator: { height: SPACING / 2 } });

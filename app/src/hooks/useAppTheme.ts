import { useTheme } from 'react-native-paper';

import type { AppTheme } from '@/theme/themes';

export const useAppTheme = (): AppTheme => useTheme<AppTheme>();

import { useTheme } from 'react-native-paper';

import type { SonnensollTheme } from '@/theme/themes';

export const useAppTheme = (): SonnensollTheme => useTheme<SonnensollTheme>();

import { useTranslation } from 'react-i18next';

import type { Formatter } from '@/utils/getFormatter';
import { getFormatter } from '@/utils/getFormatter';

export const useFormatter = (): Formatter =>
  getFormatter(useTranslation().i18n.language);

import type { AccountContext } from '../accounts/accountContext';
import type { PushClient } from './pushClient';

export interface PushJobContext extends Pick<
  AccountContext,
  'database' | 'logger' | 'getNowMs'
> {
  pushClient: PushClient;
}

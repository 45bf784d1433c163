import { webCryptoCipher } from '@sonnensoll/dev/client/browser/webCryptoCipher';

import type { AccountServices } from '@/types/accountServices';

export const fakeAccountServices: AccountServices = {
  cipher: webCryptoCipher,
  clipboard: { copyText: () => Promise.resolve() },
  incomingLinks: { subscribe: () => () => undefined },
};

import { AppButton } from '@/components/styled/AppButton';
import type { AppleSignIn } from '@/types/accountServices';

export const BrowserAppleButton: AppleSignIn['Button'] = ({ onPress }) => (
  <AppButton
    mode="tonal"
    label="Sign in with Apple (stand-in)"
    onPress={onPress}
  />
);

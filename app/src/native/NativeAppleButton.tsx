import { StyleSheet } from 'react-native';

import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';

import { useAppTheme } from '@/hooks/useAppTheme';
import { MIN_TOUCH_SIZE } from '@/theme/dimensions';
import type { AppleSignIn } from '@/types/accountServices';

export const NativeAppleButton: AppleSignIn['Button'] = ({ onPress }) => {
  const { dark } = useAppTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={
        dark
          ? AppleAuthenticationButtonStyle.WHITE
          : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={MIN_TOUCH_SIZE / 2}
      style={styles.button}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  button: { width: '100%', height: MIN_TOUCH_SIZE },
});

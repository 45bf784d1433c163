import type { FC } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { OtpInput } from 'react-native-otp-entry';

import { SIGN_IN_CODE_LENGTH } from '@sonnensoll/core/account';

import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';
import { FONT_FAMILIES } from '@/theme/fonts';

export interface SignInCodeInputProps {
  /** The input is cleared for the next attempt once this resolves. */
  onSubmit: (code: string) => Promise<void>;
}

export const SignInCodeInput: FC<SignInCodeInputProps> = ({ onSubmit }) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const inputRef = useRef<OtpInputRef>(null);
  const submitCode = (code: string): void => {
    void onSubmit(code).then(() => inputRef.current?.clear());
  };
  return (
    <OtpInput
      ref={inputRef}
      type="numeric"
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      focusColor={colors.primary}
      onFilled={submitCode}
      textInputProps={{
        'aria-label': t('account.code.label'),
      }}
      textProps={{ maxFontSizeMultiplier: 1.4 }}
      theme={{
        containerStyle: styles.container,
        pinCodeContainerStyle: {
          ...styles.cell,
          backgroundColor: colors.card,
          borderColor: colors.outline,
        },
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: { ...styles.digit, color: colors.onSurface },
      }}
    />
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING },
  cell: { flex: 1 },
  focusedCell: { borderWidth: 2 },
  digit: { fontFamily: FONT_FAMILIES.bold },
});

import { memo } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { StyleSheet, Text } from 'react-native';

import { weakMapMemoize } from '@reduxjs/toolkit';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { ColorName } from '@/theme/palettes';
import type { SonnensollTheme } from '@/theme/themes';

type Variant = Exclude<`${keyof SonnensollTheme['fonts']}`, 'default'>;

export interface AppTextProps extends TextProps {
  variant?: Variant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const MIN_HEADLINE_FONT_SIZE = 22;
/** Above this font scale, a headline breaks inside long German words. */
const MAX_HEADLINE_SCALE = 1.5;

// A screen has hundreds of texts, and Paper's Text rebuilds its style for each.
const getStyles = weakMapMemoize(
  (
    theme: SonnensollTheme,
    variant: Variant,
    color: ColorName,
    textAlign: TextStyle['textAlign'],
  ) =>
    StyleSheet.create({
      text: { ...theme.fonts[variant], color: theme.colors[color], textAlign },
    }),
);

export const AppText = memo<AppTextProps>(
  ({
    color = 'onSurface',
    variant = 'bodyMedium',
    align = 'left',
    style,
    ...textProps
  }) => {
    const { text } = getStyles(useAppTheme(), variant, color, align);
    const isHeadline = text.fontSize >= MIN_HEADLINE_FONT_SIZE;
    return (
      <Text
        maxFontSizeMultiplier={isHeadline ? MAX_HEADLINE_SCALE : undefined}
        // Android's default ignores soft hyphens.
        android_hyphenationFrequency="normal"
        style={style ? [text, style] : text}
        {...textProps}
      />
    );
  },
);

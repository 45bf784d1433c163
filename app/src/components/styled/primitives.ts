import { View } from 'react-native';

import { styled } from 'styled-components/native';

import { CARD_RADIUS, SPACING } from '@/theme/dimensions';
import type { ColorName, Palette } from '@/theme/palettes';

declare module 'styled-components/native' {
  interface DefaultTheme {
    colors: Palette;
  }
}

interface GapProps {
  /** In spacing units. */
  $gap?: number;
}

export const Column = styled(View)<GapProps>`
  gap: ${({ $gap = 2 }) => $gap * SPACING}px;
`;

export const Row = styled(View)<GapProps>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 1 }) => $gap * SPACING}px;
`;

/** Takes the remaining space, and lets the text inside it wrap. */
export const Fill = styled(View)`
  flex: 1;
  min-width: 0;
`;

export const Card = styled(View)<GapProps & { $color?: ColorName }>`
  padding: ${2 * SPACING}px;
  gap: ${({ $gap = 1.5 }) => $gap * SPACING}px;
  border-radius: ${CARD_RADIUS}px;
  background-color: ${({ theme, $color = 'card' }) => theme.colors[$color]};
`;

/** Lays out `FigureCard`s two to a row. */
export const FigureGrid = styled(View)`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${SPACING}px;
`;

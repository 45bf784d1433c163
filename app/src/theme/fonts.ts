import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
};

/** Each weight is its own family. Set one of these instead of `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

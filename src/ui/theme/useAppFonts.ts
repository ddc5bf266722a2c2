import { ChakraPetch_600SemiBold } from '@expo-google-fonts/chakra-petch/600SemiBold';
import { ChakraPetch_700Bold } from '@expo-google-fonts/chakra-petch/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './theme';

/** Loads the bundled fonts and returns whether that has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.semiBold]: ChakraPetch_600SemiBold,
    [FONT_FAMILIES.bold]: ChakraPetch_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}

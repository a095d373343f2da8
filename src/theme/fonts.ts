// One import per weight: a package's root would bundle every weight.
import { Cinzel_600SemiBold } from '@expo-google-fonts/cinzel/600SemiBold';
import { CormorantGaramond_500Medium_Italic } from '@expo-google-fonts/cormorant-garamond/500Medium_Italic';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';

export const FONT_ASSETS = {
  Cinzel_600SemiBold,
  CormorantGaramond_500Medium_Italic,
  CormorantGaramond_600SemiBold,
  NotoSans_400Regular,
  NotoSans_500Medium,
};

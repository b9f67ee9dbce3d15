import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import { FONTS } from './theme';

export const FONT_FILES = {
  [FONTS.heading]: YoungSerif_400Regular,
  [FONTS.body]: Montserrat_500Medium,
  [FONTS.strong]: Montserrat_600SemiBold,
};

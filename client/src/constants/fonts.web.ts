import body from '@fontsource/montserrat/files/montserrat-latin-500-normal.woff2';
import strong from '@fontsource/montserrat/files/montserrat-latin-600-normal.woff2';
import heading from '@fontsource/young-serif/files/young-serif-latin-400-normal.woff2';
import { FONTS } from './theme';

/** Latin subsets, for a weak signal. The browser draws other letters in its own font. */
export const FONT_FILES = { [FONTS.heading]: heading, [FONTS.body]: body, [FONTS.strong]: strong };

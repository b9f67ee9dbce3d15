import nativewind from 'nativewind/preset';
import { DAY, FONTS, NIGHT } from './src/constants/theme';

const mapValues = (source, convert) => Object.fromEntries(Object.entries(source).map(convert));
const variables = (palette) => mapValues(palette, ([role, colour]) => [`--${role}`, colour]);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewind],
  theme: {
    colors: { transparent: 'transparent', ...mapValues(DAY, ([role]) => [role, `var(--${role})`]) },
    fontFamily: mapValues(FONTS, ([role, family]) => [role, [family, 'sans-serif']]),
    extend: { maxWidth: { phone: '520px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variables(DAY), '@media (prefers-color-scheme: dark)': { ':root': variables(NIGHT) } }),
  ],
};

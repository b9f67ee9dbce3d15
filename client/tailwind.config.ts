import nativewind from 'nativewind/preset';
import defaults from 'tailwindcss/defaultTheme';
import { DAY, FONTS, NIGHT, PHONE_WIDTH } from './src/constants/theme';

const mapValues = (source, convert) => Object.fromEntries(Object.entries(source).map(convert));
const variables = (palette) => mapValues(palette, ([role, colour]) => [`--${role}`, colour]);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewind],
  theme: {
    colors: { transparent: 'transparent', ...mapValues(DAY, ([role]) => [role, `var(--${role})`]) },
    fontFamily: mapValues(FONTS, ([role, family]) => [role, [family, 'sans-serif']]),
    // In pixels, so that a browser's larger text grows only text, as a phone's does.
    spacing: mapValues(defaults.spacing, ([step]) => [step, step === 'px' ? '1px' : `${step * 4}px`]),
    extend: { maxWidth: { phone: `${PHONE_WIDTH}px` } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(DAY),
        // Tailwind's own grey would win over `placeholderTextColor` in a browser, and is too faint.
        'input::placeholder, textarea::placeholder': { color: 'var(--muted)' },
        '@media (prefers-color-scheme: dark)': { ':root': variables(NIGHT) },
      }),
  ],
};

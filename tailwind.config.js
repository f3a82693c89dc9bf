const palettes = require('./src/shared/ui/theme/palettes.json');

/** The token `mutedForeground` becomes the colour `muted-foreground`. ThemeProvider sets the variables. */
const colors = Object.fromEntries(
  Object.keys(palettes.light).map(token => [
    token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`),
    `rgb(var(--${token}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  darkMode: 'media',
  presets: [require('nativewind/preset')],
  // These plugins make a colour class declare a variable, and NativeWind
  // remounts a component that starts declaring one after its first render.
  corePlugins: {
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    colors: { transparent: 'transparent', ...colors },
    fontSize: {
      display: ['34px', '40px'],
      title: ['28px', '34px'],
      figure: ['22px', '28px'],
      heading: ['17px', '22px'],
      input: '16px',
      body: ['15px', '21px'],
      footnote: ['13px', '18px'],
      caption: ['12px', '16px'],
    },
    extend: {
      borderRadius: { card: '16px', control: '12px', sheet: '24px' },
      spacing: { 13: '52px' },
    },
  },
};

const palette = require('./src/styles/palette.json');

const colors = Object.fromEntries(
  Object.keys(palette.light).map(token => [token, `var(--${token})`]),
);

module.exports = {
  content: ['./App.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      // A family for each weight, since Android finds a font by its file name.
      fontFamily: {
        text: ['Manrope-Medium'],
        'text-strong': ['Manrope-SemiBold'],
        'text-bold': ['Manrope-Bold'],
        money: ['Newsreader-Bold'],
        'money-light': ['Newsreader-Regular'],
      },
      borderRadius: { hero: '44px' },
    },
  },
};

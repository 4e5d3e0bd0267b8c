const { light } = require('./src/theme/palettes.json');

const font = (name) => [name, 'system-ui', 'sans-serif'];

module.exports = {
  content: ['./app/**/*.jsx', './src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise a browser works out 50 unused variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#ffffff',
      ...Object.fromEntries(Object.keys(light).map((role) => [role, `var(--${role})`])),
    },
    fontFamily: {
      regular: font('Inter_400Regular'),
      strong: font('Inter_600SemiBold'),
      mono: ['monospace'],
      'mono-ios': ['Menlo'],
      heavy: font('Inter_800ExtraBold'),
    },
    extend: {
      borderRadius: { card: '14px', hero: '20px' },
      maxWidth: { content: '720px', dialog: '440px' },
    },
  },
};

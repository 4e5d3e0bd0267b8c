// These ship untranspiled source or ES modules.
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  'victory-native',
  '@hookform',
  '@shopify/flash-list',
  'nanoid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/stylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@domain/(.*)$': '<rootDir>/../domain/$1',
    '^(victory-[a-z-]+)/es(.*)$': '$1/lib$2',
    // The entry that Metro takes for a phone.
    '^react-native-element-dropdown$': 'react-native-element-dropdown/src',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };

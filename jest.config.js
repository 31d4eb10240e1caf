/** Packages that ship only ES modules or Flow, which Jest must compile. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  '@noble',
  'crypto-es',
  'color',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/client'],
  testMatch: ['**/*.phone.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/client/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/client/support/nativeModules.tsx'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

// A test's first run also compiles the screens that it loads.
export default { projects: ['ios', 'android'].map(phone), testTimeout: 180_000 };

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
  '@scure',
  'crypto-es',
  'color',
];

const createProject = (platform) => ({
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

export default {
  projects: ['ios', 'android'].map(createProject),
  // The first run of a test also compiles the screens that it loads.
  testTimeout: 600_000,
  // RTK Query keeps a 60 s eviction timer for each read after its screen unmounts.
  forceExit: true,
};

/** Packages that ship only ES modules, JSX or Flow, as name prefixes. */
const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'country-to-currency',
  'gifted-charts-core',
  'react-error-boundary',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The precompiled worklets of this package throw under Reanimated 4.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
      // Under the react-native export condition these resolve to .mjs files, which Jest does not load.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render of a file includes Babel's transform of React Native on a cold cache.
  testTimeout: 60_000,
};

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@marceloterreiro',
  '@shopify',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
]

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['/dist/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    // Metro loads the source of this module, whose worklets Babel must compile.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
})

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 }

// unit and app need nothing; server and faults need the emulators; release builds what is shipped.

const ES_MODULES =
  'n2words|uuid|immer|react-redux|@reduxjs|color|react-error-boundary|@point-of-sale';
const NATIVE_MODULES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@sentry|@shopify|firebase|@firebase';

const inNode = (displayName, ...folders) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.js`),
  modulePathIgnorePatterns: ['<rootDir>/.local/'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('unit', 'unit'),
    inNode('server', 'rules', 'functions', 'sync'),
    inNode('faults', 'faults'),
    inNode('release', 'release'),
    {
      displayName: 'app',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/app/**/*.test.js'],
      modulePathIgnorePatterns: ['<rootDir>/.local/'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!${NATIVE_MODULES}|${ES_MODULES})`],
    },
  ],
};

const path = require('node:path');

function createProject(platform) {
  return {
    displayName: platform,
    clearMocks: true,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // The explicit config file also applies to the sources of sibling workspaces.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: path.join(__dirname, 'babel.config.js'),
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  testTimeout: 120_000,
};

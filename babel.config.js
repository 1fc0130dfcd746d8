module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as name`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Only these two variables are inlined, so no secret of the build machine reaches a bundle.
    [
      'transform-inline-environment-variables',
      { include: ['CINERAYON_API_URL', 'CINERAYON_SENTRY_DSN'] },
    ],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as name`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Only these two variables are inlined, so no secret of the build machine reaches a bundle.
    [
      // Pinned to 0.4: the older 6.x releases ignore `include`.
      'transform-inline-environment-variables',
      { include: ['CINERAYON_SENTRY_DSN', 'CINERAYON_API_URL'] },
    ],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};

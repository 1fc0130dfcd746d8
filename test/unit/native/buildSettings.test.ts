import { transformSync } from '@babel/core';

/** Compiles `source` with the project's Babel configuration. */
function compileWithEnvironment(source: string, environment: Record<string, string>) {
  const replacedEnvironment = jest.replaceProperty(process, 'env', {
    ...process.env,
    ...environment,
  });
  const code = transformSync(source, { filename: 'example.ts' })?.code;
  replacedEnvironment.restore();
  return code;
}

test.each(['CINERAYON_API_URL', 'CINERAYON_SENTRY_DSN'])('inlines %s', (name) => {
  const code = compileWithEnvironment(`use(process.env.${name});`, { [name]: 'configured' });

  expect(code).toContain('configured');
});

test('inlines no other variable of the build machine', () => {
  const code = compileWithEnvironment('use(process.env.SENTRY_AUTH_TOKEN);', {
    SENTRY_AUTH_TOKEN: 'secret',
  });

  expect(code).not.toContain('secret');
});

import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseConfig } from '../src/config/config.js';

const example = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));

test('the defaults are the values of .env.example', () => {
  expect(parseConfig(example)).toEqual(parseConfig({}));
});

test('an invalid value is refused by name', () => {
  expect(() => parseConfig({ PORT: 'http' })).toThrow('PORT');
});

test.each([
  ['a missing', {}],
  ['the example', example],
])('production refuses %s database address', (_kind, environment) => {
  expect(() => parseConfig({ ...environment, NODE_ENV: 'production' })).toThrow('DATABASE_URL');
});

test.each(['AUTH_SECRET', 'BILLING_WEBHOOK_SECRET', 'SMTP_URL', 'MAIL_FROM'])(
  'production refuses the example %s',
  (name) => {
    expect(() => parseConfig({ ...example, NODE_ENV: 'production' })).toThrow(name);
  },
);

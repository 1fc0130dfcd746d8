/** Runs the real Sentry SDK, and reads what it hands to its transport. */
import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../../../src/services/native/crashReporter';

jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'app.cinerayon',
  getVersion: () => '1.0.0',
  getBuildNumber: () => '7',
  getSystemName: () => 'iOS',
  getSystemVersion: () => '26.0',
  getModel: () => 'iPhone 17',
}));

const USER_DATA = [
  'Le Grand Bleu',
  '3459379419178',
  'cadeau de Marie',
  'zodiac',
  'marie@example.com',
];
const USER_DATA_PATTERN = new RegExp(USER_DATA.join('|'));

async function collectSentEvents(report: () => void) {
  const send = jest.spyOn(Sentry.getClient()!.getTransport()!, 'send').mockResolvedValue({});
  report();
  await Sentry.flush();
  const envelopes = send.mock.calls.map(([envelope]) => envelope);
  send.mockRestore();
  return {
    payload: JSON.stringify(envelopes),
    events: envelopes.flatMap(([, items]) => items.map(([, event]) => event as Sentry.ErrorEvent)),
  };
}

test('does not start Sentry without a DSN', () => {
  createCrashReporter('');

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let reporter: ReturnType<typeof createCrashReporter>;

  beforeAll(() => {
    reporter = createCrashReporter('https://key@sentry.invalid/1');
  });

  afterAll(() => Sentry.close());

  test('does not start the native SDKs, whose events bypass the scrubbing', () => {
    expect(Sentry.getClient()?.getOptions()).toMatchObject({ enableNative: false });
  });

  test('sends the error type, the operation, the release and the device model', async () => {
    const { events } = await collectSentEvents(() =>
      reporter.reportError(new TypeError('failed'), 'saveItem'),
    );

    expect(events).toMatchObject([
      {
        release: 'app.cinerayon@1.0.0+7',
        tags: { operation: 'saveItem', os: 'iOS 26.0', model: 'iPhone 17' },
        exception: { values: [{ type: 'TypeError', value: 'saveItem' }] },
      },
    ]);
  });

  test('sends the bytecode offsets of the stack', async () => {
    const error = new Error('failed');
    error.stack = 'Error: failed\n    at saveItem (address at index.android.bundle:1:4242)';

    const { events } = await collectSentEvents(() => reporter.reportError(error, 'saveItem'));

    expect(events[0]?.exception?.values?.[0]?.stacktrace?.frames).toEqual([
      { filename: 'app:///index.android.bundle', lineno: 1, colno: 4242 },
    ]);
  });

  test.each([
    ['a message', new Error(`Cannot save ${USER_DATA.join(', ')}`)],
    [
      'message lines that resemble frames',
      new Error(
        `Invalid\n at ${USER_DATA[0]} (${USER_DATA[4]}:1:1)\n${USER_DATA[2]}@index.android.bundle:1:1`,
      ),
    ],
    ['a cause', new Error('Sync failed', { cause: new Error(USER_DATA[2]) })],
    ['an error name', Object.assign(new Error('Lookup failed'), { name: USER_DATA[3] })],
    ['a thrown string', USER_DATA[1]],
    ['a thrown object', { title: USER_DATA[0], [USER_DATA[4]!]: true }],
  ])('removes user data from %s', async (_source, error) => {
    const { events, payload } = await collectSentEvents(() => reporter.reportError(error, 'sync'));

    expect(events).toHaveLength(1);
    expect(payload).not.toMatch(USER_DATA_PATTERN);
  });

  test('removes user data from breadcrumbs and from the scope', async () => {
    const { events, payload } = await collectSentEvents(() => {
      Sentry.addBreadcrumb({ type: 'http', data: { url: `/catalog/search?q=${USER_DATA[3]}` } });
      Sentry.setUser({ email: USER_DATA[4] });
      Sentry.setExtra('notes', USER_DATA[2]);
      Sentry.setTag('ean', USER_DATA[1]);
      Sentry.setContext('edition', { title: USER_DATA[0] });
      Sentry.captureException(new RangeError('unhandled'));
    });

    expect(events).toHaveLength(1);
    expect(payload).not.toMatch(USER_DATA_PATTERN);
  });
});

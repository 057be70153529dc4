import * as Sentry from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import CrashBoundary from '../components/common/CrashBoundary.js';
import { startCrashReports } from '../services/crashReports.js';

/** Starts the real SDK with `send` in place of its network transport. */
function startWithTransport(send, dsn = 'http://key@127.0.0.1/1') {
  startCrashReports({
    dsn,
    enableNative: false,
    transport: () => ({ send, flush: async () => true }),
  });
}

async function reportCrash() {
  Sentry.setUser({ username: 'Secret' });
  Sentry.setExtra('draft', 'Secret');
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: '/places?q=Secret' } });
  Sentry.captureException(new TypeError('Cannot parse "Secret"'));
  await Sentry.flush();
}

// `Sentry.flush` polls.
jest.useFakeTimers({ advanceTimers: true });

afterEach(() => Sentry.close());

test('without a DSN, the SDK is not started', () => {
  startWithTransport(jest.fn(), '');
  expect(Sentry.getClient()).toBeUndefined();
});

test('the event that would be sent has a stack trace and no personal text', async () => {
  const send = jest.fn(async () => ({}));
  startWithTransport(send);
  await reportCrash();

  const envelope = JSON.stringify(send.mock.calls);
  expect(envelope).toMatch(/"type":"TypeError".*"frames"/);
  expect(envelope).not.toMatch(/Secret/);
});

test('an unreachable Sentry causes no error or log', async () => {
  const logs = ['warn', 'error'].map((method) => jest.spyOn(console, method));
  const send = jest.fn(() => Promise.reject(new Error('Network request failed')));
  startWithTransport(send);
  await reportCrash();

  expect(send).toHaveBeenCalled();
  expect(logs.flatMap((log) => log.mock.calls)).toEqual([]);
});

test('a screen that crashes is replaced by a way to try again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenScreen() {
    throw new Error('Render failed');
  }
  render(
    <CrashBoundary>
      <BrokenScreen />
    </CrashBoundary>,
  );
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

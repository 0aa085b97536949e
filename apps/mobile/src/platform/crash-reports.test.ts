import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { openLog, serverAnswers } from '~testing';
import { exercises, read } from '@/db';
import { api } from '@/features/auth';
import { reportError, startCrashReports } from './crash-reports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const SECRET = 'Sore knee\n    at the Garage (180 kg)';
const failureOf = (work) =>
  work.then(
    () => Promise.reject(new Error('It worked.')),
    (error) => error,
  );

/** All that a report could carry, enumerable or not. */
function reportOf(error) {
  reportError(error);
  const sent = recordError.mock.lastCall[1];
  expect(Object.getOwnPropertyNames(sent).sort()).toEqual(['message', 'stack']);
  expect(sent.message + sent.stack).not.toMatch(/knee|Garage|lifter@|token-1/);
  return sent;
}

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra = { hasCrashReports: true };
});

test('without Firebase nothing is started or sent', () => {
  Constants.expoConfig.extra = {};
  startCrashReports();
  reportError(new Error('Lost'));
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test("a database error is reported without the query's values", async () => {
  await openLog();
  const error = await failureOf(
    read((orm) => orm.insert(exercises).values({ id: 'squat', name: SECRET })),
  );
  expect(error.message).toContain(SECRET);
  expect(reportOf(error).stack).toMatch(/^\s+at /m);
});

test('an HTTP error is reported by its status, without address, token, body or answer', async () => {
  await openLog();
  serverAnswers(() => [409, { error: `${SECRET} is taken by lifter@example.com.` }]);
  const error = await failureOf(api.post('/gyms/Garage', { note: SECRET }));
  expect(error.message).toContain(SECRET);
  expect(reportOf(error).message).toBe('AxiosError HTTP 409');
});

test('a thrown string or object is reported by its type alone', () => {
  expect([SECRET, { note: SECRET }].map((thrown) => reportOf(thrown).message)).toEqual([
    'Thrown string',
    'Thrown object',
  ]);
});

test("a crash reaches Crashlytics's own handler without its message", () => {
  const original = ErrorUtils.getGlobalHandler();
  const crashlyticsHandler = jest.fn();
  getCrashlytics.mockImplementationOnce(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  startCrashReports();
  ErrorUtils.getGlobalHandler()(new TypeError(SECRET), true);
  ErrorUtils.setGlobalHandler(original);

  const [sent, isFatal] = crashlyticsHandler.mock.lastCall;
  expect([sent.message, isFatal]).toEqual(['TypeError', true]);
  expect(sent.stack).toContain('crash-reports.test');
  expect(sent.stack).not.toContain('Garage');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { ACCOUNT, launchApp, press, relaunchApp, renderApp, serverAnswers, sqlite } from '~testing';
import { api, serverAccess, signOut } from '.';

async function submit(action, { server = 'log.example.com', password = 'long enough' } = {}) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), server);
  fireEvent.changeText(screen.getByLabelText('Email'), ' Lifter@Example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press(action);
}

test('a first launch asks for the unit, signs up, and seeds a gym in that unit', async () => {
  const requests = [];
  serverAnswers(({ baseURL, url, data }) => {
    requests.push([baseURL + url, JSON.parse(data)]);
    return url === '/auth/signup' ? [201, { token: 't', user: ACCOUNT }] : undefined;
  });
  await launchApp();
  await press(/Pounds/);
  await submit('Sign up', { server: '192.168.1.5:8080/' });

  await screen.findByRole('tab', { name: 'Train' });
  expect(requests[0]).toEqual([
    'http://192.168.1.5:8080/auth/signup',
    { email: ACCOUNT.email, password: 'long enough' },
  ]);
  expect(sqlite().prepare('select unit from GymProfile').all()).toEqual([{ unit: 'lb' }]);
});

test.each([
  ['a taken email', [409, { error: 'That email is taken.' }], /That email is taken/],
  ['an unreachable server', undefined, /cannot be reached/],
  ['some other site', [200, '<html>'], /not a Powerlog server/],
])('%s gets its own message, and the form keeps what was typed', async (_, answer, message) => {
  serverAnswers(() => answer);
  await launchApp();
  await press(/Kilograms/);
  await submit('Sign up');
  await screen.findByText(message);
  expect(screen.getByLabelText('Password').props.value).toBe('long enough');
});

test('a 401 returns to Sign in, and the same account finds Train and its rows again', async () => {
  await renderApp({
    url: '/settings',
    fill: (tx) => tx.put('SavedMeet', { id: 'm', meetId: 'm', savedAt: '2027-01-01T00:00:00Z' }),
  });
  serverAnswers(({ url }) =>
    url === '/auth/login'
      ? [200, { token: 'new', user: ACCOUNT }]
      : url === '/meets'
        ? [401, {}]
        : undefined,
  );
  await act(() => api.get('/meets').catch(() => undefined));
  await screen.findByText(/Nothing was lost/);
  await submit('Sign in');
  await screen.findByRole('tab', { name: 'Train', selected: true });
  expect(sqlite().prepare('select id from SavedMeet').all()).toEqual([{ id: 'm' }]);
});

test('a token that outlives a reinstall, as on an iPhone, still knows its server', async () => {
  serverAnswers(({ url }) =>
    url === '/auth/signup' ? [201, { token: 't', user: ACCOUNT }] : undefined,
  );
  await launchApp();
  await press(/Kilograms/);
  await submit('Sign up');
  await screen.findByRole('tab', { name: 'Train' });
  await AsyncStorage.clear();
  await relaunchApp();
  expect(serverAccess().baseURL).toBe('https://log.example.com');
});

test('signing out works offline and lasts through a relaunch', async () => {
  await renderApp();
  await act(signOut);
  await relaunchApp();
  expect(screen.queryByRole('tab', { name: 'Train' })).toBeNull();
  expect(sqlite().prepare('select count(*) n from User').get().n).toBe(1);
});

test('a database from a newer app says so and erases nothing', async () => {
  await renderApp();
  sqlite().pragma('user_version = 999');
  await relaunchApp();
  await screen.findByText(/newer version of the app/);
  expect(sqlite().prepare('select count(*) n from GymProfile').get().n).toBe(1);
});

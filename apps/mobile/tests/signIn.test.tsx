import { network } from './fakeNetwork';
import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { readServerAddress } from '@/services/accounts';
import { queryClient, useSession } from '@/services/api';

const server = 'https://kontor.example';
const person = {
  id: '1',
  role: 'apprentice',
  name: 'Ingrid Ås',
  email: 'ingrid@example.no',
  phone: null,
  updatedAt: '2026-01-01T00:00:00.000Z',
};

async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function signIn() {
  await type('E-mail', person.email);
  await type('Password', 'three quiet hammers');
  await press('Sign in');
}

beforeEach(() => {
  useSession.setState(useSession.getInitialState());
  network.requests = [];
  network.answers = {
    [`GET ${server}/api/health`]: { data: { app: 'laeretid' } },
    [`POST ${server}/api/auth/login`]: { data: { token: 'secret-token', person } },
    [`GET ${server}/api/me`]: { data: person },
    [`POST ${server}/api/auth/invite/inspect`]: { data: { ...person, officeName: 'Byggopp' } },
  };
});
afterEach(() => {
  cleanup();
  queryClient.clear();
});

test('the first run asks for the server, signs in and goes on to the page that was asked for', async () => {
  renderRouter('./src/app', { initialUrl: '/profile' });

  await type('Server address', 'elsewhere.example');
  await press('Connect');
  expect(await screen.findByText(/does not answer at this address/)).toBeOnTheScreen();

  await type('Server address', ' Kontor.example/invite/ABC ');
  await press('Connect');
  await signIn();

  expect(await screen.findByDisplayValue(person.name)).toBeOnTheScreen();
  expect(screen).toHavePathname('/profile');
  expect(SecureStore.getItem('laeretid.session')).toContain('secret-token');
  expect(network.requests.find(({ url }) => url === '/api/me')?.headers.Authorization).toBe('Bearer secret-token');
});

test('a failed sign-in says so and keeps what was typed', async () => {
  useSession.setState({ server });
  network.answers[`POST ${server}/api/auth/login`] = { status: 401, data: { code: 'wrong_credentials', message: '' } };
  renderRouter('./src/app');

  await signIn();

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(person.email)).toBeOnTheScreen();
});

test('a 401 clears the token and returns to sign-in', async () => {
  useSession.setState({ server });
  network.answers[`GET ${server}/api/me`] = { status: 401, data: { code: 'not_signed_in', message: '' } };
  renderRouter('./src/app');

  await signIn();

  expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
  expect(SecureStore.getItem('laeretid.session')).not.toMatch(/secret-token|Ingrid/);
});

test("a link's server is contacted only after the person confirms it", async () => {
  renderRouter('./src/app', { initialUrl: `/invite/ABC?server=${encodeURIComponent(server)}` });

  expect(await screen.findByText('kontor.example')).toBeOnTheScreen();
  expect(network.requests).toEqual([]);

  await press('Connect');
  expect(await screen.findByText(/Byggopp has invited you/)).toBeOnTheScreen();
});

test('a release build takes only an HTTPS address', () => {
  expect(readServerAddress('http://kontor.example', false)).toEqual({ fault: 'insecure' });
  expect(readServerAddress('https://kontor.example@other.example', false)).toEqual({ fault: 'invalid' });
  expect(readServerAddress('kontor.example:8443/', false)).toEqual({ origin: 'https://kontor.example:8443' });
});

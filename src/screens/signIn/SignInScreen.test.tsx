import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { createErrorResponse } from '../../../test/createFakeApi';
import { pressButton } from '../../../test/interactions';
import { createUser } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const SIGN_IN_URL = 'hemline://sign-in?token=abc';
const SESSION_RESPONSE = { body: { sessionToken: 'session', user: createUser() } };

beforeEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));

async function openLink() {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url: SIGN_IN_URL }));
}

async function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Email me a link');
}

it('disables the resend button after a link is sent', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.handle('POST /auth/email', () => ({ status: 202 }));

  await submitEmail('ada@example.com');

  expect(await screen.findByRole('button', { name: /Resend link in/ })).toBeDisabled();
});

it('enables the resend button after 60 seconds', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.handle('POST /auth/email', () => ({ status: 202 }));
  await submitEmail('ada@example.com');
  await screen.findByText('Check your inbox');

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByRole('button', { name: 'Resend link' })).toBeEnabled();
});

it('explains an address that the server refuses', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.handle('POST /auth/email', () => createErrorResponse(400, 'invalid_request'));

  await submitEmail('ada');

  expect(await screen.findByText('Enter an email address like you@example.com.')).toBeOnTheScreen();
});

it('offers Retry when the server cannot be reached', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.isReachable = false;

  await submitEmail('ada@example.com');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('signs in with the link that started the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(SIGN_IN_URL);

  await renderApp({
    isSignedIn: false,
    arrange: ({ api }) => api.handle('POST /auth/verify', () => SESSION_RESPONSE),
  });

  expect(await screen.findByText('My Closet')).toBeOnTheScreen();
});

it('signs in with a link that arrives while the app runs', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.handle('POST /auth/verify', () => SESSION_RESPONSE);

  await openLink();

  expect(await screen.findByText('My Closet')).toBeOnTheScreen();
});

it('asks for a new link when the link has expired', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.handle('POST /auth/verify', () => createErrorResponse(410, 'link_expired'));

  await openLink();

  expect(await screen.findByText('Link expired, request a new one')).toBeOnTheScreen();
});

it('retries a link whose verification failed', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.handle('POST /auth/verify', () => SESSION_RESPONSE);
  api.isReachable = false;
  await openLink();
  api.isReachable = true;

  await pressButton('Retry');

  expect(await screen.findByText('My Closet')).toBeOnTheScreen();
});

it('ignores a link that arrives while a user is signed in', async () => {
  const { api } = await renderApp();

  await openLink();

  expect(api.requests.map((request) => request.route)).not.toContain('POST /auth/verify');
});

it('shows a skeleton until the first sync has finished', async () => {
  await renderApp({
    isSignedIn: false,
    arrange: ({ api }) => {
      api.handle('POST /auth/verify', () => SESSION_RESPONSE);
      api.handle('GET /sync', () => new Promise(() => {}));
    },
  });

  await openLink();

  expect(await screen.findByLabelText('Loading your closet')).toBeOnTheScreen();
});

it('offers to sign out when the first sync fails', async () => {
  await renderApp({
    arrange: ({ api }) => api.handle('GET /sync', () => createErrorResponse(500, 'internal_error')),
  });

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildApplication } from '../../../../test/builders';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

async function requestCode(email = 'user@example.com') {
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

test('opens Onboarding for a new account', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await fillField('Six-digit code', '123456');

  expect(await screen.findByText('Where are you planning to stay?')).toBeOnTheScreen();
});

test('opens the Dashboard for a returning account', async () => {
  await renderApp({ isSignedIn: false, records: [buildApplication()] });
  await requestCode();

  await fillField('Six-digit code', '123456');

  expect(await screen.findByText('Expires 10 Jan 2029')).toBeOnTheScreen();
});

test('shows an error at a malformed address', async () => {
  await renderApp({ isSignedIn: false });

  await requestCode('user@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
});

test('announces the error of a field to screen readers', async () => {
  await renderApp({ isSignedIn: false });
  AccessibilityInfo.announceForAccessibility.mockClear();

  await requestCode('user@example');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter an e-mail address, like you@example.com.',
  );
});

test('reports a refused code', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.failOnce('POST /auth/verify', 401, 'invalid_code');
  await requestCode();

  await fillField('Six-digit code', '000000');

  expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
});

test('enables resend only after 30 seconds', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();
  expect(await screen.findByRole('button', { name: /^Resend code in/ })).toBeDisabled();

  await act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('asks for the code that was mailed within the last 30 seconds', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.failOnce('POST /auth/code', 429, 'resend_too_soon');

  await requestCode();

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

test.each([
  { status: 429, code: 'too_many_codes', expected: /asked for many codes/ },
  { status: 503, code: 'mail_unavailable', expected: /could not send/ },
])('explains the error $code', async ({ status, code, expected }) => {
  const { server } = await renderApp({ isSignedIn: false });
  server.failOnce('POST /auth/code', status, code);

  await requestCode();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('accepts a code that is pasted with spaces', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await fillField('Six-digit code', ' 123 456');

  expect(await screen.findByText('Where are you planning to stay?')).toBeOnTheScreen();
});

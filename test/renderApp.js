import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createEnvironment, createSignedInStore } from './environment';
import { createApp } from '../app/App';

function DatePickerFake({ onConfirm }) {
  return <TextInput aria-label="Date picker" onChangeText={onConfirm} />;
}

/** Renders the whole app, by default on a signed-in phone. Takes createEnvironment's options. */
export async function renderApp({ isSignedIn = true, ...options } = {}) {
  const { server, adapters } = createEnvironment(options);
  if (isSignedIn) await createSignedInStore(adapters);
  const App = createApp({ DatePicker: DatePickerFake, ...adapters });
  await render(<App />);
  await screen.findAllByRole('button');
  return { server, adapters, App };
}

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Finds the tab by label, because its role differs between iOS and Android. */
export async function openTab(name) {
  await fireEvent.press(await screen.findByLabelText(name));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDate(label, date) {
  await fireEvent.press(await screen.findByLabelText(`${label}:`, { exact: false }));
  await fillField('Date picker', date);
}

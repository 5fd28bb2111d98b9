import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function pressEnabledButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Calls the listeners of the preset's AppState mock that are still subscribed. */
export async function emitAppState(appState) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
}

export async function goOffline(device) {
  await act(async () => device.setState({ isOffline: true }));
}

export async function goOnline(device) {
  await act(async () => device.setState({ isOffline: false }));
}

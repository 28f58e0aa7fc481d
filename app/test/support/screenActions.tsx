import { afterEach, beforeEach, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 740 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

/** Covers a debounce or a screen transition, and is shorter than any toast. */
const STEP_DURATION_MS = 500;

beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-01-07T09:00:00Z') }));
afterEach(() => void jest.clearAllTimers());

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React renders when act() ends, and the effects of that render can start further work. */
async function waitForIdle() {
  await advanceTime(STEP_DURATION_MS);
  await advanceTime(STEP_DURATION_MS);
  await advanceTime(STEP_DURATION_MS);
}

export async function renderApp({ api, device }) {
  // On a phone the metrics come from a native module. The app's provider inherits these.
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App api={api} device={device} />
    </SafeAreaProvider>,
  );
  await waitForIdle();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function tapButton(name) {
  fireEvent.press(getButton(name));
  await waitForIdle();
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await waitForIdle();
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
  await waitForIdle();
}

export async function selectDate(label, date) {
  await tapButton(new RegExp(`^${label}: `));
  await fillFields({ [label]: date });
}

export async function setNetworkConnected({ api, device }, isConnected) {
  api.isReachable = isConnected;
  act(() => device.setConnected(isConnected));
  await waitForIdle();
}

/** Opens the editor and invoices one hour of "Consulting": net 135.00, total 145.95. */
export async function startInvoice() {
  await tapButton('Create');
  await tapButton('New invoice');
  await tapButton(/Keller Bau GmbH/);
  await tapButton('Add item');
  await tapButton(/Consulting/);
}

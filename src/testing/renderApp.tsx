import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { type AppProcess, startProcess } from '@/app/startProcess';

import { createTestServices, type TestServices } from './createTestServices';
import { createFakeViews } from './fakeViews';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 59, right: 0, bottom: 34, left: 0 },
};

/** Longer than any debounce or sheet animation, and shorter than a toast. */
const SETTLE_DURATION_MS = 500;

/** The process of the latest `renderApp`, as `screen` is its view. */
let appProcess: AppProcess;

/**
 * Runs `action`, then every promise, short timer and render that follows from it. Jest's fake
 * timers drive the interface; `services.clock` moves only when a test moves it.
 */
export async function runAndSettle(action: () => unknown = () => {}): Promise<void> {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Renders the whole app over in-memory services. */
export async function renderApp(testServices: TestServices = createTestServices()) {
  const services = { ...createFakeViews(testServices.camera), ...testServices };
  appProcess = startProcess(services);
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} appProcess={appProcess} />
    </SafeAreaProvider>,
  );
  await runAndSettle();
  return services;
}

export async function restartApp(services: TestServices) {
  await runAndSettle(() => {
    screen.unmount();
    appProcess.stop();
  });
  return renderApp(services);
}

export function pressControl(role: Role, name: string | RegExp): Promise<void> {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function getTextInput(label: string) {
  return screen.getAllByLabelText(label).find(element => String(element.type) === 'TextInput')!;
}

export function enterText(label: string, text: string): Promise<void> {
  const input = getTextInput(label);
  return runAndSettle(() => fireEvent.changeText(input, text));
}

export function swipePage(translationX: number): Promise<void> {
  const event = { translationX, velocityX: 0 };
  return runAndSettle(() => fireGestureHandler(getByGestureTestId('pager'), [event, event, event]));
}

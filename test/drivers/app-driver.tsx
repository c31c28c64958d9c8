import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type ReactNode } from 'react';
import { AppProvider } from '../../src/hooks/use-app-context';
import type { AppStatus } from '../../src/services/system';
import { FakeDevice } from '../fakes/fake-device';

// expo-router's test helper substitutes a mock whose shared values are recreated on each render.
jest.dontMock('react-native-reanimated');

interface LaunchOptions {
  url?: string;
  onCommit?: () => void;
}

/** Renders the real routes over `device`. */
export async function launchApp(device = new FakeDevice(), options: LaunchOptions = {}) {
  const services = device.createServices();
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <Profiler id="app" onRender={() => options.onCommit?.()}>
        <AppProvider services={services}>{children}</AppProvider>
      </Profiler>
    );
  }
  renderRouter('./app', { wrapper: Wrapper, initialUrl: options.url ?? '/' });
  await advanceTime(0);
  await advanceTime(0);
  return device;
}

export async function relaunchApp(device: FakeDevice) {
  screen.unmount();
  return launchApp(device);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppStatus(device: FakeDevice, status: AppStatus) {
  await act(async () => device.system.setAppStatus(status));
  await advanceTime(0);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function findButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

async function pressElement(element: ReturnType<typeof getButton>) {
  fireEvent.press(element);
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp) {
  await pressElement(getButton(name));
}

export async function pressDialogButton(name: string) {
  const dialog = within(screen.getByTestId('confirmation-dialog'));
  await pressElement(dialog.getByRole('button', { name }));
}

export async function toggleSwitch(name: string) {
  await pressElement(screen.getByRole('switch', { name }));
}

export async function selectOption(name: string) {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export function getText(testId: string) {
  const collectText = (node: ReturnType<typeof getButton> | string): string =>
    typeof node === 'string' ? node : node.children.map(collectText).join('');
  return collectText(screen.getByTestId(testId));
}

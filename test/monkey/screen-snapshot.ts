import { screen } from '@testing-library/react-native';
import type { ReactTestRendererJSON as HostElement } from 'react-test-renderer';
import type { Messages } from '../../src/i18n/en';

export interface Control {
  label: string;
  press: () => void;
}

export interface ScreenSnapshot {
  name: 'home' | 'viewer' | 'gate' | 'other';
  /** The controls of the top screen, disabled ones included. */
  visibleControls: Control[];
  /** The labels of the controls of every screen in the stack. */
  mountedLabels: string[];
  viewerCount: number;
  /** Null unless the viewer is the top screen. */
  card: { word: string; photoUri: string; getOpacity: () => number } | null;
  /** Null unless the gate shows a question. */
  gate: { question: string; answer: string } | null;
}

/** Reads the host tree directly, because the library's queries are too slow to run per event. */
export function takeScreenSnapshot(messages: Messages): ScreenSnapshot {
  const roots = [screen.toJSON() ?? []].flat();
  const mounted = listElements(roots, () => true);
  const visible = listElements(roots, ({ props }) => !props['aria-hidden']);
  const visibleControls = listControls(visible);
  const hasControl = (label: string) => visibleControls.some((other) => other.label === label);
  const card = readCard(visible);

  const getName = () => {
    if (hasControl(messages.gate.confirm)) return 'gate';
    if (hasControl(messages.home.parentSettings)) return 'home';
    return card ? 'viewer' : 'other';
  };
  return {
    name: getName(),
    visibleControls,
    mountedLabels: listControls(mounted).map(({ label }) => label),
    viewerCount: mounted.filter(({ props }) => props.testID === 'card').length,
    card,
    gate: readGate(visible),
  };
}

function listElements(roots: HostElement[], isIncluded: (element: HostElement) => boolean) {
  const elements: HostElement[] = [];
  const visitNode = (node: HostElement | string) => {
    if (typeof node === 'string' || !isIncluded(node)) return;
    elements.push(node);
    node.children?.forEach(visitNode);
  };
  roots.forEach(visitNode);
  return elements;
}

/** `Pressable` gives its view an `onClick`, which calls `onPress` unless it is disabled. */
function listControls(elements: HostElement[]): Control[] {
  return elements
    .filter(({ props }) => props.onClick)
    .map((element) => ({
      label: element.props.accessibilityLabel ?? collectText(element),
      press: () => element.props.onClick({}),
    }));
}

function readCard(elements: HostElement[]) {
  const word = findByTestId(elements, 'card-word');
  if (!word) return null;
  const face = elements.find(({ props }) => props.jestAnimatedStyle)!;
  return {
    word: collectText(word),
    photoUri: findByTestId(elements, 'card-photo')?.props.source[0].uri,
    // An animation changes this style without a React commit.
    getOpacity: () => face.props.jestAnimatedStyle.value.opacity,
  };
}

function readGate(elements: HostElement[]) {
  const question = findByTestId(elements, 'gate-question');
  if (!question) return null;
  const answer = elements.find(({ props }) => props.role === 'status')!;
  return { question: collectText(question), answer: collectText(answer) };
}

function findByTestId(elements: HostElement[], testId: string) {
  return elements.find(({ props }) => props.testID === testId);
}

function collectText(node: HostElement | string): string {
  return typeof node === 'string' ? node : (node.children ?? []).map(collectText).join('');
}

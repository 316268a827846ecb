import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import {advanceTime, API_URL} from './createWorkplace';
import {registerTablet} from './startRuntime';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 1180, height: 820},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};
export const TAP_GUARD_MS = 400;

export const waitForTime = durationMs => act(() => advanceTime(durationMs));

export const getButton = name => screen.getByRole('button', {name});

/** Renders the app on the workplace's storage, as a launch does. */
export async function launchApp({adapters}) {
  render(
    <App
      adapters={adapters}
      apiUrl={API_URL}
      safeAreaMetrics={SAFE_AREA_METRICS}
    />,
  );
  await waitForTime();
  await waitForTime();
}

export async function renderKiosk(workplace) {
  const registration = await registerTablet(workplace);
  await workplace.adapters.keychain.setSecret(
    'registration',
    JSON.stringify(registration),
  );
  await launchApp(workplace);
}

export async function restartApp(workplace) {
  screen.unmount();
  await launchApp(workplace);
}

/** Returns the reader's keystrokes for a card and Enter, as functions that deliver them. */
export function buildKeystrokes(card) {
  const {onChange, onSubmitEditing} = screen.getByTestId('reader-input', {
    includeHiddenElements: true,
  }).props;
  const timeStamp = performance.now();
  const buildEvent = text => ({nativeEvent: {text}, timeStamp});
  return [
    ...[...card].map(
      (_, index) => () => onChange(buildEvent(card.slice(0, index + 1))),
    ),
    () => onSubmitEditing(buildEvent(card)),
  ];
}

export async function sendKeystrokes(keystrokes) {
  act(() => keystrokes.forEach(sendKeystroke => sendKeystroke()));
  await waitForTime();
  await waitForTime(1);
}

/** Sends each card's text and Enter through the reader's input, with no pause. */
export const swipeBadge = (...cards) =>
  sendKeystrokes(cards.flatMap(buildKeystrokes));

/** Presses a control, and waits until the next screen accepts taps. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await waitForTime();
  await waitForTime(TAP_GUARD_MS);
}

export async function pressKeys(keys) {
  for (const key of keys) {
    fireEvent.press(getButton(key));
  }
  await waitForTime();
}

/** Makes a punch that has no further steps, and waits for Idle. */
export async function completePunch(badgeId, label) {
  await swipeBadge(badgeId);
  await pressControl(label);
  await waitForTime(4000);
}

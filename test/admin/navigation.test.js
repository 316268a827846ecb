import {fireEvent, screen} from '@testing-library/react-native';
import {createWorkplace} from '../support/createWorkplace';
import {renderAdmin} from '../support/renderAdmin';
import {getButton, pressControl, waitForTime} from '../support/renderKiosk';
import {LANDSCAPE_PHONE_SIZE, setWindowSize} from '../support/setWindowSize';

/** Android delivers its back button to the open modal. */
async function pressAndroidBack() {
  fireEvent(screen.getByTestId('Modal'), 'requestClose');
  await waitForTime(100);
}

beforeEach(() => renderAdmin(createWorkplace()));

test('selects the previous tab when a rotation removes More', async () => {
  await pressControl('Associates', 'tab');
  await pressControl('More', 'tab');

  setWindowSize(LANDSCAPE_PHONE_SIZE);

  expect(screen.getByRole('tab', {name: 'Associates'})).toBeSelected();
});

describe("Android's back button in the punch filters", () => {
  beforeEach(async () => {
    await pressControl('Punches', 'tab');
    await pressControl('Filter');
  });

  test('returns from a picker to the first page', async () => {
    await pressControl(/Everyone/);

    await pressAndroidBack();

    expect(getButton('Apply')).toBeOnTheScreen();
  });

  test('closes the sheet from the first page', async () => {
    await pressAndroidBack();

    expect(screen.queryByRole('button', {name: 'Apply'})).toBeNull();
  });
});

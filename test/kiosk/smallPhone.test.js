import {screen} from '@testing-library/react-native';
import {createWorkplace} from '../support/createWorkplace';
import {pressControl, renderKiosk, swipeBadge} from '../support/renderKiosk';
import {setWindowSize} from '../support/setWindowSize';

test("shows a missed punch's error in place of the instruction", async () => {
  const workplace = createWorkplace();
  const {badgeId} = workplace.addAssociate();
  setWindowSize({width: 360, height: 592});
  await renderKiosk(workplace);
  await swipeBadge(badgeId);
  await pressControl('Missed a punch?');

  await pressControl('Record this punch');

  expect(screen.getByText(/choose AM or PM/)).toBeOnTheScreen();
  expect(screen.queryByText(/Your supervisor reviews/)).toBeNull();
});

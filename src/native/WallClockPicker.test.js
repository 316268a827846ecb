import {fireEvent, render, screen} from '@testing-library/react-native';
import {WallClockPicker} from './WallClockPicker';

jest.mock('react-native-date-picker', () => 'DatePicker');

function renderPicker(props) {
  render(<WallClockPicker label="Start" {...props} />);
  return screen.getByLabelText('Start');
}

test('shows a date as midnight in UTC', () => {
  const picker = renderPicker({mode: 'date', value: '2027-03-14'});

  expect(picker.props).toMatchObject({
    date: new Date('2027-03-14T00:00:00Z'),
    timeZoneOffsetInMinutes: 0,
  });
});

test('reports the picked time as wall-clock text', () => {
  const onChange = jest.fn();
  const picker = renderPicker({mode: 'time', value: '09:00', onChange});

  fireEvent(picker, 'dateChange', new Date('2027-03-14T14:30:00Z'));

  expect(onChange).toHaveBeenCalledWith('14:30');
});

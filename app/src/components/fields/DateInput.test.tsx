import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from './DateInput';

afterEach(() => jest.restoreAllMocks());

test('on iOS a day picked late in the evening stays that day', () => {
  const onChange = jest.fn();
  render(<DateInput label="Starts" mode="date" value="2027-03-01" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Starts: Mon 1 Mar 2027' }));
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(2027, 2, 9, 23, 50),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith('2027-03-09');
});

test('on Android the day is asked for, and then the time', () => {
  const moment = new Date(2027, 2, 9, 18, 30);
  const onChange = jest.fn();
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, moment));
  render(<DateInput label="Starts" mode="datetime" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Starts/ }));

  expect(open.mock.calls.map(([{ mode }]) => mode)).toEqual(['date', 'time']);
  expect(onChange.mock.calls).toEqual([[moment.toISOString()]]);
});

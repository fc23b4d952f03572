import { selectAndroid } from '../../../test/libraryFakes/setupNativeLibraries';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { default: Spinner, DateTimePickerAndroid } = jest.requireMock(
  '@react-native-community/datetimepicker',
);
const LATE_EVENING = new Date(2027, 2, 20, 23, 30);

function createPicker(onConfirm: (date: string) => void) {
  return (
    <DatePicker
      initialDate="2027-03-19"
      locale="de"
      colorScheme="dark"
      confirmLabel="OK"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onCancel={() => {}}
    />
  );
}

test('confirms the local date on iOS only when the button is pressed', () => {
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));

  act(() => Spinner.mock.lastCall[0].onValueChange({}, LATE_EVENING));
  expect(onConfirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-20');
});

test('keeps one Android dialog across renders and calls the latest callback', () => {
  selectAndroid();
  const onConfirm = jest.fn();
  render(createPicker(() => {}));
  screen.rerender(createPicker(onConfirm));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_EVENING);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith('2027-03-20');
});

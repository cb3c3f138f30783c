import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DialogDateTimePicker } from '../../src/platform/DialogDateTimePicker';
import { createPickerProps } from './pickerProps';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function openDialog(overrides = {}) {
  const props = createPickerProps(overrides);
  render(<DialogDateTimePicker {...props} />);
  return { ...props, dialog: jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0] };
}

test("opens on the value and range in the phone's zone", () => {
  expect(openDialog({ minimumDate: '2027-01-04', maximumDate: '2027-01-10' }).dialog).toMatchObject({
    value: new Date('2027-01-08T12:00'),
    minimumDate: new Date('2027-01-04T00:00'),
    maximumDate: new Date('2027-01-10T23:59'),
  });
});

test('reports the confirmed time', () => {
  const { dialog, onChange } = openDialog({ mode: 'time', value: '09:00' });
  dialog.onValueChange({}, new Date('2027-01-08T17:05'));
  expect(onChange).toHaveBeenCalledWith('17:05');
});

test.each([
  ['confirmed', (dialog) => dialog.onValueChange({}, new Date())],
  ['cancelled', (dialog) => dialog.onDismiss()],
  ['not shown because of an error', (dialog) => dialog.onError(new Error('no activity'))],
])('closes when the dialog is %s', (_title, finishDialog) => {
  const { dialog, onClose } = openDialog();
  finishDialog(dialog);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('does not open the dialog again when its parent renders', () => {
  openDialog();
  screen.rerender(<DialogDateTimePicker {...createPickerProps()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog when it is unmounted', () => {
  openDialog();
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

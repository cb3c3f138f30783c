import { fireEvent, render, screen } from '@testing-library/react-native';
import { setLanguage } from '../../src/i18n';
import { InlineDateTimePicker } from '../../src/platform/InlineDateTimePicker';
import { createPickerProps } from './pickerProps';

function renderPicker(overrides = {}) {
  const props = createPickerProps(overrides);
  setLanguage('en', undefined);
  render(<InlineDateTimePicker {...props} />);
  return props;
}

function selectInstant(localDateTime: string) {
  fireEvent(screen.getByLabelText('Date'), 'change', {
    nativeEvent: { timestamp: Date.parse(localDateTime) },
  });
}

function pressDone() {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test("reports the selected date in the phone's zone", () => {
  const { onChange } = renderPicker();
  selectInstant('2027-02-03T23:30');
  expect(onChange).toHaveBeenCalledWith('2027-02-03');
});

test('reports the selected time on the 24-hour clock', () => {
  const { onChange } = renderPicker({ mode: 'time', value: '09:00' });
  selectInstant('2027-01-08T17:05');
  expect(onChange).toHaveBeenCalledWith('17:05');
});

test('stays open while the user turns the wheels', () => {
  const { onClose } = renderPicker({ mode: 'time', value: '09:00' });
  selectInstant('2027-01-08T17:05');
  expect(onClose).not.toHaveBeenCalled();
});

test('closes on Done', () => {
  const { onClose } = renderPicker();
  pressDone();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [{}, '2027-01-08'],
  [{ minimumDate: '2027-03-01' }, '2027-03-01'],
  [{ maximumDate: '2026-12-31' }, '2026-12-31'],
])('confirms the initial selection within the range %j', (range, expectedDate) => {
  const { onChange } = renderPicker(range);
  pressDone();
  expect(onChange).toHaveBeenCalledWith(expectedDate);
});

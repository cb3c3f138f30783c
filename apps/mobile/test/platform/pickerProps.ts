import type { DateTimePickerProps } from '../../src/services/platformServices';

export function createPickerProps(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  return {
    mode: 'date',
    value: '2027-01-08',
    accessibilityLabel: 'Date',
    locale: 'en',
    colorScheme: 'light',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { deviceDatePicker } from '@/services/device/date-picker';
import { createPhone } from '../phone';
import { renderApp } from '../render-app';
import { fillField, pressButton } from '../user-actions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function getPickerProps() {
  return (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

beforeEach(async () => {
  const phone = createPhone();
  phone.services.datePicker = deviceDatePicker;
  await renderApp({ phone, path: '/item-editor' });
  await fillField('Expiry date', '2029.03');
  await pressButton('Choose from calendar');
});

test('the native picker opens at the entered date', () => {
  expect(getPickerProps().value).toEqual(new Date(2029, 2, 31));
});

test('the picked date fills the field', async () => {
  await act(() => getPickerProps().onValueChange({}, new Date(2030, 5, 1, 23, 30)));
  if (!isAndroid) await pressButton('Done');

  expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('Jun 1, 2030');
});

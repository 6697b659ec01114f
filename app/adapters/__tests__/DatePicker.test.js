import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
const { confirmTime, cancelPicker } = Platform.select({
  android: {
    confirmTime: (time) => getDialogOptions().onValueChange({}, time),
    cancelPicker: () => getDialogOptions().onDismiss(),
  },
  ios: {
    async confirmTime(time) {
      await fireEvent(screen.getByTestId('picker'), 'valueChange', {}, time);
      await pressButton('Done');
    },
    cancelPicker: () => pressButton('Close'),
  },
});

const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };

beforeEach(async () => {
  jest.clearAllMocks();
  await renderComponent(<DatePicker title="Visa expiry" initialDate="2027-03-01" {...handlers} />);
});

test.each(['00:00', '23:59'])('confirms the local date of the time %s', async (time) => {
  await confirmTime(new Date(`2027-03-28T${time}`));

  expect(handlers.onConfirm).toHaveBeenCalledWith('2027-03-28');
});

test('confirms nothing if it is cancelled', async () => {
  await cancelPicker();

  expect(handlers.onCancel).toHaveBeenCalledTimes(1);
  expect(handlers.onConfirm).not.toHaveBeenCalled();
});

import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DatePicker} from './DatePicker';

const EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};

function renderDatePicker() {
  const props = {date: '2027-03-14', onSelect: jest.fn(), onDismiss: jest.fn()};
  render(<DatePicker {...props} />);
  return props;
}

afterEach(() => jest.restoreAllMocks());

describe('DatePicker on iOS', () => {
  test('selects the initial date when Done is pressed without a change', () => {
    const {onSelect} = renderDatePicker();

    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onSelect.mock.calls).toEqual([['2027-03-14']]);
  });

  test.each([0, 23])('selects the local day of a value at %i:30', hour => {
    const {onSelect} = renderDatePicker();

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', EVENT, new Date(2027, 3, 2, hour, 30));
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onSelect.mock.calls).toEqual([['2027-04-02']]);
  });

  test('dismisses when Cancel is pressed', () => {
    const {onDismiss} = renderDatePicker();

    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('DatePicker on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  });

  test('selects the date that the dialog returns', () => {
    const {onSelect} = renderDatePicker();

    getDialogOptions()?.onValueChange?.(EVENT, new Date(2027, 3, 2));

    expect(onSelect.mock.calls).toEqual([['2027-04-02']]);
  });

  test('dismisses when the dialog is cancelled', () => {
    const {onDismiss} = renderDatePicker();

    getDialogOptions()?.onDismiss?.();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when a handler changes', () => {
    const props = renderDatePicker();

    screen.rerender(<DatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

import {TextInput} from 'react-native';
import type {DatePickerProps} from '../../src/services';

/** Changing the text of "Date picker" selects that date, and its `blur` event dismisses. */
export function FakeDatePicker({date, onSelect, onDismiss}: DatePickerProps) {
  return <TextInput accessibilityLabel="Date picker" value={date} onChangeText={onSelect} onBlur={onDismiss} />;
}

import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {Button, Modal, Platform, ScrollView, View} from 'react-native';
import {StyleSheet, useUnistyles} from 'react-native-unistyles';
import {getLocalDate} from '../domain/calendarDate';
import type {DatePickerProps} from '../services';
import {RADII, SPACING} from '../theme/tokens';

/** Both pickers work in the device's time zone. Noon exists on every day, whatever the daylight saving rules. */
function parseLocalDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

// The library's component reopens the dialog, and resets its selection, whenever a handler's identity changes.
function AndroidDatePicker({date, onSelect, onDismiss}: DatePickerProps): null {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(date),
      onValueChange: (_event, value) => handleSelect(getLocalDate(value)),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [date]);

  return null;
}

// The inline calendar also reports a change of month or year, so only Done selects.
function IosDatePicker({date, onSelect, onDismiss}: DatePickerProps): ReactElement {
  const {link} = useUnistyles().theme.colors;
  const [value, setValue] = useState(() => parseLocalDate(date));

  return (
    <Modal transparent animationType="fade" supportedOrientations={['portrait', 'landscape']}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content} onAccessibilityEscape={onDismiss}>
        <View style={styles.card}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={value}
            accentColor={link}
            onValueChange={(_event, nextValue) => setValue(nextValue)}
          />
          <View style={styles.buttons}>
            <Button title="Cancel" color={link} onPress={onDismiss} />
            <Button title="Done" color={link} onPress={() => onSelect(getLocalDate(value))} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}

const styles = StyleSheet.create(theme => ({
  backdrop: {backgroundColor: 'rgba(0, 0, 0, 0.45)'},
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xl},
  card: {padding: SPACING.sm, borderRadius: RADII.card, backgroundColor: theme.colors.surface},
  buttons: {flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.xs},
}));

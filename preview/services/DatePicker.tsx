import {useState, type ReactElement} from 'react';
import {createPortal} from 'react-dom';
import type {DatePickerProps} from '../../src/services';
import {Dialog} from './Dialog';

export function DatePicker({date, onSelect, onDismiss}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(date);
  return createPortal(
    <Dialog
      role="dialog"
      title="Choose a date"
      confirmLabel="Done"
      cancelLabel="Cancel"
      onClose={isConfirmed => (isConfirmed ? onSelect(selectedDate) : onDismiss())}
    >
      <input
        type="date"
        aria-label="Date"
        required
        max="9999-12-31"
        value={selectedDate}
        onChange={event => setSelectedDate(event.target.value)}
      />
    </Dialog>,
    document.body,
  );
}

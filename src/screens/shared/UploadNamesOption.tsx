import type {ReactElement} from 'react';
import {CheckRow} from '../../components/CheckRow';

export function UploadNamesOption(props: {isChecked: boolean; onChange(isChecked: boolean): void}): ReactElement {
  return (
    <CheckRow
      {...props}
      label="Name files by entry number only"
      hint="Like 000073.pdf, if the organizer asks. Your co-judge’s file may get the same name."
    />
  );
}

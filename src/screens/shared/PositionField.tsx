import type {ReactElement} from 'react';
import {Field} from '../../components/Field';
import {Segments} from '../../components/Segments';
import {TABLE_POSITIONS, type TablePosition} from '../../domain/position';

const POSITION_OPTIONS = TABLE_POSITIONS.map(position => ({value: position, label: `Position ${position}`}));

interface PositionFieldProps {
  label: string;
  position: TablePosition;
  onChange(position: TablePosition): void;
}

export function PositionField({label, position, onChange}: PositionFieldProps): ReactElement {
  return (
    <Field label={label} hint="Judges at one table pick different positions, so their comments read differently.">
      <Segments label={label} options={POSITION_OPTIONS} selectedValue={position} onSelect={onChange} />
    </Field>
  );
}

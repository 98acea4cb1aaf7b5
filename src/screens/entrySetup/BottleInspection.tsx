import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {CheckRow} from '../../components/CheckRow';
import {ChipRow, ToggleChip} from '../../components/Chip';
import {Heading} from '../../components/Text';
import {TextField} from '../../components/TextField';
import type {EntrySetup} from '../../domain/entry';
import type {Form} from '../shared/useForm';
import type {EntryFormValues} from './entryFormSchema';

const PRESET_REMARKS = [
  'Slightly low fill',
  'Low fill',
  'High fill',
  'Ring in the neck',
  'Heavy sediment',
  'Rusty or loose cap',
  'Label residue',
];

/** A chip adds its remark to the free text as a sentence, or removes it, so the text is exactly what prints. */
function toggleRemark(notes: string, sentence: string, isChecked: boolean): string {
  return (isChecked ? `${notes} ${sentence}` : notes.replace(sentence, '')).replace(/ {2,}/g, ' ').trim();
}

export function BottleInspection({form}: {form: Form<EntryFormValues, EntrySetup>}): ReactElement {
  const {isBottleAcceptable, bottleNotes} = form.values;
  return (
    <Card gap="xs">
      <Heading>Bottle inspection</Heading>
      <CheckRow
        label="Acceptable"
        hint="Size, cap, fill level and label"
        isChecked={isBottleAcceptable}
        onChange={isChecked => form.setValues({isBottleAcceptable: isChecked})}
      />
      <ChipRow>
        {PRESET_REMARKS.map(remark => (
          <ToggleChip
            key={remark}
            label={remark}
            isChecked={bottleNotes.includes(`${remark}.`)}
            onChange={isChecked => form.setValues({bottleNotes: toggleRemark(bottleNotes, `${remark}.`, isChecked)})}
          />
        ))}
      </ChipRow>
      <TextField label="Bottle notes" isOptional multiline {...form.bindTextField('bottleNotes')} />
    </Card>
  );
}

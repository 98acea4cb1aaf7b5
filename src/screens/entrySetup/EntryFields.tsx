import type {ReactElement} from 'react';
import {LinkButton} from '../../components/Button';
import {Stack} from '../../components/Stack';
import {TextField} from '../../components/TextField';
import type {EntrySetup} from '../../domain/entry';
import {findStyle} from '../../guidelines/styleCatalog';
import type {EntryModel} from '../../stores/EntryModel';
import type {FlightModel} from '../../stores/FlightModel';
import {confirmFormDiscard} from '../shared/confirmations';
import {getContinueRoutes} from '../shared/entryRoutes';
import {useNavigator, useServices} from '../shared/ScreenContext';
import {StyleField} from '../shared/StyleField';
import type {Form} from '../shared/useForm';
import {useStylePicker} from '../shared/useStylePicker';
import {BottleInspection} from './BottleInspection';
import type {EntryFormValues} from './entryFormSchema';

interface EntryFieldsProps {
  flight: FlightModel;
  form: Form<EntryFormValues, EntrySetup>;
  /** The other entry that has the typed number. */
  duplicate: EntryModel | undefined;
  isNewEntry: boolean;
}

export function EntryFields({flight, form, duplicate, isNewEntry}: EntryFieldsProps): ReactElement {
  const navigator = useNavigator();
  const pickStyle = useStylePicker(flight.id);
  const {dialogs} = useServices();
  const {styleId, baseStyleId, specialInfo, bottleNotes} = form.values;
  const style = findStyle(styleId);
  const isPreviousStyle = isNewEntry && styleId === flight.entries.at(-1)?.record.styleId;

  const openDuplicate = async (entry: EntryModel): Promise<void> => {
    const hasTypedText = specialInfo !== '' || bottleNotes !== '';
    if (!hasTypedText || (await confirmFormDiscard(dialogs))) {
      navigator.navigate(...getContinueRoutes(entry));
    }
  };
  const chooseStyle = (): void =>
    pickStyle({
      purpose: 'style',
      candidateStyleIds: [],
      onSelect: ({id, acceptsBaseStyle}) =>
        form.setValues({styleId: id, baseStyleId: acceptsBaseStyle ? baseStyleId : null}),
    });
  const chooseBaseStyle = (): void =>
    pickStyle({purpose: 'baseStyle', candidateStyleIds: [], onSelect: ({id}) => form.setValues({baseStyleId: id})});

  return (
    <>
      <TextField
        label="Entry number"
        autoFocus={isNewEntry}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        {...form.bindTextField('entryNumber')}
      />
      {duplicate && form.getError('entryNumber') !== null && (
        <LinkButton
          label={`Open entry ${duplicate.record.entryNumber}`}
          trailingIcon="arrowRight"
          onPress={() => openDuplicate(duplicate)}
        />
      )}
      <StyleField
        label="Style"
        style={style}
        hint={isPreviousStyle ? 'Same as the previous entry.' : null}
        error={form.getError('styleId')}
        onPress={chooseStyle}
      />
      {style?.acceptsBaseStyle && (
        <Stack gap="none">
          <StyleField
            label="Base style"
            isOptional
            style={baseStyleId === null ? undefined : findStyle(baseStyleId)}
            hint={
              baseStyleId === null ? 'With a base style, the beer is also compared with that style’s ranges.' : null
            }
            onPress={chooseBaseStyle}
          />
          {baseStyleId !== null && (
            <LinkButton label="Remove base style" onPress={() => form.setValues({baseStyleId: null})} />
          )}
        </Stack>
      )}
      <TextField
        label="Special ingredients"
        isOptional={!style?.needsSpecialInfo}
        hint={style?.specialInfoPrompt}
        multiline
        {...form.bindTextField('specialInfo')}
      />
      <BottleInspection form={form} />
    </>
  );
}

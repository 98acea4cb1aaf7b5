import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Button} from '../components/Button';
import {Field} from '../components/Field';
import {Segments} from '../components/Segments';
import {Text} from '../components/Text';
import {TextField} from '../components/TextField';
import {buildDescriptorFormSchema, type CustomDescriptorFields} from '../domain/customDescriptor';
import {DESCRIPTOR_SECTIONS, SECTION_LABELS, type DescriptorSection} from '../domain/sections';
import {useDescriptorDeletion} from './shared/deletionHooks';
import {FooterActions, FooterButton} from './shared/FooterActions';
import {useTopBar} from './shared/navigationHooks';
import {Screen} from './shared/Screen';
import {useNavigator, useStores} from './shared/ScreenContext';
import {useForm} from './shared/useForm';

const SECTION_OPTIONS = DESCRIPTOR_SECTIONS.map(section => ({value: section, label: SECTION_LABELS[section]}));

const DEFAULT_VERDICT_OPTIONS = [
  {value: null, label: 'Ask each\ntime', accessibilityLabel: 'Ask each time'},
  {value: true, label: 'Appropriate'},
  {value: false, label: 'Inappropriate'},
];

interface DescriptorFormScreenProps {
  descriptorId: string | undefined;
  /** The initial section of a new descriptor. */
  section: DescriptorSection | undefined;
  initialName: string | undefined;
}

export const DescriptorFormScreen = observer(function DescriptorFormScreen({
  descriptorId,
  section = 'aroma',
  initialName = '',
}: DescriptorFormScreenProps) {
  const {descriptors, descriptorLibrary, toasts} = useStores();
  const navigator = useNavigator();
  const requestDeletion = useDescriptorDeletion();
  // Read once: saving or deleting changes the library while the modal is still closing.
  const [descriptor] = useState(() => descriptors.customDescriptors.find(({id}) => id === descriptorId));
  const [schema] = useState(() =>
    buildDescriptorFormSchema([...descriptors.descriptorsById.values()].filter(({id}) => id !== descriptorId)),
  );
  const form = useForm(schema, () => descriptor ?? {name: initialName, section, defaultAppropriate: null});
  useTopBar({title: descriptor ? 'Edit descriptor' : 'Add descriptor'});

  const saveDescriptor = (fields: CustomDescriptorFields): void => {
    const isSaved = descriptor
      ? descriptorLibrary.updateDescriptor(descriptor, fields)
      : descriptors.addDescriptor(fields);
    if (isSaved) {
      navigator.goBack();
      toasts.showSuccess(`Saved under ${SECTION_LABELS[fields.section]}`);
    }
  };
  const deleteDescriptor = async (): Promise<void> => {
    if (descriptor && (await requestDeletion(descriptor))) {
      navigator.goBack();
    }
  };

  return (
    <Screen
      footer={
        <FooterActions>
          <FooterButton label="Save descriptor" onPress={() => form.submit(saveDescriptor)} />
        </FooterActions>
      }
    >
      <TextField
        label="Name"
        placeholder="Yuzu"
        autoFocus={!descriptor}
        autoCapitalize="sentences"
        {...form.bindTextField('name')}
      />
      <Field label="Section">
        {descriptor ? (
          <Text>{SECTION_LABELS[descriptor.section]}</Text>
        ) : (
          <Segments
            label="Section"
            options={SECTION_OPTIONS}
            selectedValue={form.values.section}
            onSelect={value => form.setValues({section: value})}
          />
        )}
      </Field>
      <Field label="By default" hint="An inappropriate descriptor costs points. You can overrule this for any beer.">
        <Segments
          label="By default"
          options={DEFAULT_VERDICT_OPTIONS}
          selectedValue={form.values.defaultAppropriate}
          onSelect={value => form.setValues({defaultAppropriate: value})}
        />
      </Field>
      {descriptor && <Button label="Delete descriptor" icon="trash" variant="destructive" onPress={deleteDescriptor} />}
    </Screen>
  );
});

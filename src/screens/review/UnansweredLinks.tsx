import {observer} from 'mobx-react-lite';
import {Chip, ChipRow} from '../../components/Chip';
import {Field} from '../../components/Field';
import {RATING_KEYS, RATING_LABELS} from '../../domain/ratings';
import {SECTION_LABELS, type Section} from '../../domain/sections';
import {isMandatoryDescriptor} from '../../domain/style';
import type {EntryModel} from '../../stores/EntryModel';
import {useStores} from '../shared/ScreenContext';

interface UnansweredLinksProps {
  entry: EntryModel;
  section: Section;
  /** `descriptorId` is null for a rating. */
  onOpen(descriptorId: string | null): void;
}

export const UnansweredLinks = observer(function UnansweredLinks({entry, section, onOpen}: UnansweredLinksProps) {
  const {descriptorsById} = useStores().descriptors;
  const links =
    section === 'overall'
      ? RATING_KEYS.filter(key => entry.getRating(key) === null).map(key => ({id: null, name: RATING_LABELS[key].name}))
      : [...descriptorsById.values()].filter(
          descriptor =>
            descriptor.section === section &&
            isMandatoryDescriptor(descriptor, entry.style) &&
            !entry.getAnswer(descriptor.id),
        );
  if (links.length === 0) {
    return null;
  }
  return (
    <Field label="Not answered">
      <ChipRow>
        {links.map(({id, name}) => (
          <Chip
            key={name}
            label={name}
            aria-label={`Answer ${name} in ${SECTION_LABELS[section]}`}
            isLink
            onPress={() => onOpen(id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
});

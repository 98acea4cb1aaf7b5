import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow, RowContent, RowFrame, type RowEdges} from '../../components/ListRow';
import {Stack} from '../../components/Stack';
import {SearchField} from '../../components/TextField';
import {assessAnswer} from '../../domain/assessment';
import type {Descriptor} from '../../domain/descriptor';
import {getScaleLabel} from '../../domain/scales';
import {DESCRIPTOR_SECTIONS, SECTION_LABELS} from '../../domain/sections';
import {capitalizeText, joinDetails} from '../../domain/text';
import {getGroupTitle} from '../../guidelines/descriptorGroups';
import {searchDescriptors} from '../../guidelines/descriptorSearch';
import type {EntryModel} from '../../stores/EntryModel';
import {buildGroupedRows, GroupedListScreen} from '../shared/GroupedListScreen';
import {useNavigator, useStores} from '../shared/ScreenContext';
import {DescriptorScale} from './DescriptorScale';
import {getVerdictBadge} from './verdictDisplay';

interface MatchRowProps extends RowEdges {
  entry: EntryModel;
  descriptor: Descriptor;
  isOpen: boolean;
  onOpen(): void;
}

const MatchRow = observer(function MatchRow({entry, descriptor, isOpen, onOpen, ...edges}: MatchRowProps) {
  if (isOpen) {
    return (
      <RowFrame {...edges}>
        <RowContent>
          <Stack isFlexible>
            <DescriptorScale entry={entry} descriptor={descriptor} isDetailed />
          </Stack>
        </RowContent>
      </RowFrame>
    );
  }
  const answer = entry.getAnswer(descriptor.id);
  const assessment = answer && assessAnswer(descriptor, answer, entry.style);
  return (
    <ListRow
      {...edges}
      title={descriptor.name}
      subtitle={joinDetails([
        descriptor.kind === 'attribute' ? null : getGroupTitle(descriptor),
        capitalizeText(descriptor.reference),
      ])}
      trailing={
        assessment && (
          <Badge
            {...getVerdictBadge(assessment)}
            label={capitalizeText(getScaleLabel(assessment.scale, assessment.value))}
          />
        )
      }
      onPress={onOpen}
    />
  );
});

export const DescriptorSearchScreen = observer(function DescriptorSearchScreen({entry}: {entry: EntryModel}) {
  const {descriptorsById} = useStores().descriptors;
  const navigator = useNavigator();
  const [query, setQuery] = useState('');
  const [openId, setOpenId] = useState<string | null>(null);

  const currentSection = entry.getField('currentSection');
  const hasQuery = query.trim() !== '';
  const matches = hasQuery ? searchDescriptors([...descriptorsById.values()], query) : [];
  const orderedSections = [currentSection, ...DESCRIPTOR_SECTIONS.filter(section => section !== currentSection)];
  const orderedMatches = orderedSections.flatMap(section =>
    matches.filter(descriptor => descriptor.section === section),
  );

  const openScale = ({id}: Descriptor): void => {
    Keyboard.dismiss();
    setOpenId(id);
  };
  const addDescriptor = (): void =>
    navigator.navigate({
      name: 'DescriptorForm',
      section: currentSection === 'overall' ? undefined : currentSection,
      initialName: capitalizeText(query.trim()),
    });

  return (
    <GroupedListScreen
      header={
        <SearchField
          label="Search descriptors"
          placeholder="Name or smell"
          autoFocus
          query={query}
          onChange={setQuery}
        />
      }
      rows={buildGroupedRows(orderedMatches, ({section}) => SECTION_LABELS[section])}
      renderRow={(descriptor, edges) => (
        <MatchRow
          {...edges}
          entry={entry}
          descriptor={descriptor}
          isOpen={descriptor.id === openId}
          onOpen={() => openScale(descriptor)}
        />
      )}
      emptyState={
        hasQuery ? (
          <EmptyState title="No descriptor matches" message="Try another word, or add it as your own descriptor.">
            <Button label="Add descriptor" icon="plus" variant="secondary" onPress={addDescriptor} />
          </EmptyState>
        ) : (
          <EmptyState
            title="What does it remind you of?"
            message="“Butter” finds diacetyl, and “cardboard” finds oxidation."
          />
        )
      }
    />
  );
});

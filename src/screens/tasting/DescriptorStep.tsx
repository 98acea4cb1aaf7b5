import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {getRowEdges} from '../../components/ListRow';
import {Columns} from '../../components/Stack';
import {copyAromaToFlavor, listAromaCopies} from '../../domain/answerEdits';
import type {DescriptorSection} from '../../domain/sections';
import {buildTastingGroups} from '../../guidelines/descriptorGroups';
import type {EntryModel} from '../../stores/EntryModel';
import {useNavigator, useStores} from '../shared/ScreenContext';
import {useSelector} from '../shared/useSelector';
import {ExpectationPanel} from './ExpectationPanel';
import {CollapsibleGroup, GroupCard} from './GroupCard';

function hasAromaCopies(entry: EntryModel): boolean {
  return listAromaCopies(entry.record, entry.judgingContext).length > 0;
}

const StartFromAromaButton = observer(function StartFromAromaButton({entry}: {entry: EntryModel}) {
  const {tasting} = useStores();
  const isEnabled = useSelector(entry, hasAromaCopies);
  const copyAnswers = (): void => {
    tasting.setLastAnswerId(null);
    entry.applyEdit(copyAromaToFlavor);
  };
  // Disabled rather than removed, so that the scales below do not move under the judge's thumb.
  return (
    <Button label="Start from aroma" icon="copy" variant="secondary" isDisabled={!isEnabled} onPress={copyAnswers} />
  );
});

export const DescriptorStep = observer(function DescriptorStep({
  entry,
  section,
}: {
  entry: EntryModel;
  section: DescriptorSection;
}) {
  const {descriptorsById} = useStores().descriptors;
  const navigator = useNavigator();
  const {style} = entry;
  const {primaryGroups, secondaryGroups} = buildTastingGroups(section, descriptorsById, style);
  const cards = primaryGroups.map(group => <GroupCard key={group.key} entry={entry} section={section} group={group} />);
  // The right column also holds the secondary groups, so the left one takes the larger share of the cards.
  const leftCardCount = Math.floor(cards.length / 2) + 1;

  return (
    <>
      <ExpectationPanel descriptors={primaryGroups.flatMap(group => group.mandatoryDescriptors)} style={style} />
      {section === 'flavor' && <StartFromAromaButton entry={entry} />}
      <Columns
        left={cards.slice(0, leftCardCount)}
        right={
          <>
            {cards.slice(leftCardCount)}
            {secondaryGroups.length > 0 && (
              <View>
                {secondaryGroups.map((group, index) => (
                  <CollapsibleGroup
                    key={group.key}
                    entry={entry}
                    group={group}
                    {...getRowEdges(index, secondaryGroups.length)}
                  />
                ))}
              </View>
            )}
            <Button
              label="Add descriptor"
              icon="plus"
              variant="secondary"
              onPress={() => navigator.navigate({name: 'DescriptorForm', section})}
            />
          </>
        }
      />
    </>
  );
});

import {observer} from 'mobx-react-lite';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {ListHeading, ListRow} from '../components/ListRow';
import type {CustomDescriptor} from '../domain/customDescriptor';
import {DESCRIPTOR_SECTIONS, SECTION_LABELS} from '../domain/sections';
import {FooterActions} from './shared/FooterActions';
import {buildGroupedRows} from './shared/groupedRows';
import {ListScreen} from './shared/Screen';
import {useNavigator, useStores} from './shared/ScreenContext';

function describeDefault({defaultAppropriate}: CustomDescriptor): string {
  if (defaultAppropriate === null) {
    return 'Ask each time';
  }
  return defaultAppropriate ? 'Appropriate by default' : 'Inappropriate by default';
}

export const DescriptorLibraryScreen = observer(function DescriptorLibraryScreen() {
  const {customDescriptors} = useStores().descriptors;
  const navigator = useNavigator();
  const descriptors = DESCRIPTOR_SECTIONS.flatMap(section =>
    customDescriptors.filter(descriptor => descriptor.section === section),
  );

  return (
    <ListScreen
      data={buildGroupedRows(descriptors, ({section}) => SECTION_LABELS[section])}
      keyExtractor={({item}) => item.id}
      renderItem={({item: {item: descriptor, heading, ...edges}}) => (
        <>
          {heading !== null && <ListHeading>{heading}</ListHeading>}
          <ListRow
            {...edges}
            title={descriptor.name}
            subtitle={describeDefault(descriptor)}
            onPress={() => navigator.navigate({name: 'DescriptorForm', descriptorId: descriptor.id})}
          />
        </>
      )}
      ListEmptyComponent={
        <EmptyState
          title="No descriptors of your own"
          message="Add one when the flavor map lacks a word you use. It is offered for every beer."
        />
      }
      footer={
        <FooterActions>
          <Button
            label="Add descriptor"
            icon="plus"
            isFlexible
            onPress={() => navigator.navigate({name: 'DescriptorForm'})}
          />
        </FooterActions>
      }
    />
  );
});

import {observer} from 'mobx-react-lite';
import {EmptyState} from '../components/EmptyState';
import {ListRow} from '../components/ListRow';
import type {CustomDescriptor} from '../domain/customDescriptor';
import {DESCRIPTOR_SECTIONS, SECTION_LABELS} from '../domain/sections';
import {FooterActions, FooterButton} from './shared/FooterActions';
import {buildGroupedRows, GroupedListScreen} from './shared/GroupedListScreen';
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
    <GroupedListScreen
      rows={buildGroupedRows(descriptors, ({section}) => SECTION_LABELS[section])}
      renderRow={(descriptor, edges) => (
        <ListRow
          {...edges}
          title={descriptor.name}
          subtitle={describeDefault(descriptor)}
          onPress={() => navigator.navigate({name: 'DescriptorForm', descriptorId: descriptor.id})}
        />
      )}
      emptyState={
        <EmptyState
          title="No descriptors of your own"
          message="Add one when the flavor map lacks a word you use. It is offered for every beer."
        />
      }
      footer={
        <FooterActions>
          <FooterButton
            label="Add descriptor"
            icon="plus"
            onPress={() => navigator.navigate({name: 'DescriptorForm'})}
          />
        </FooterActions>
      }
    />
  );
});

import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {RowContent, RowFrame, type RowEdges} from '../../components/ListRow';
import {FadeIn} from '../../components/Motion';
import {Heading, Text} from '../../components/Text';
import type {DescriptorSection} from '../../domain/sections';
import type {TastingGroup} from '../../guidelines/descriptorGroups';
import type {EntryModel} from '../../stores/EntryModel';
import {SPACING} from '../../theme/tokens';
import {DescriptorScale} from './DescriptorScale';
import {FaultFreeChip} from './FaultFreeChip';
import {GroupChips} from './GroupChips';

interface GroupProps {
  entry: EntryModel;
  section: DescriptorSection;
  group: TastingGroup;
}

export function GroupCard({entry, section, group}: GroupProps): ReactElement {
  const {key, title, mandatoryDescriptors, optionalDescriptors, initialChipCount} = group;
  return (
    <Card>
      {title !== null && (
        <Heading
          color={mandatoryDescriptors.length > 0 ? 'textMuted' : 'text'}
          variant={mandatoryDescriptors.length > 0 ? 'captionStrong' : 'headline'}
        >
          {title}
        </Heading>
      )}
      {mandatoryDescriptors.map(descriptor => (
        <DescriptorScale key={descriptor.id} entry={entry} descriptor={descriptor} />
      ))}
      {optionalDescriptors.length > 0 && (
        <GroupChips
          entry={entry}
          descriptors={optionalDescriptors}
          initialCount={initialChipCount}
          groupLabel={(title ?? key).toLowerCase()}
          leadingChip={key === 'faults' && <FaultFreeChip entry={entry} section={section} />}
        />
      )}
    </Card>
  );
}

/** A group that the style does not mention. While collapsed it shows only its answered chips. */
export function CollapsibleGroup({entry, group, ...edges}: Omit<GroupProps, 'section'> & RowEdges): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const {title, optionalDescriptors} = group;
  return (
    <RowFrame {...edges}>
      <RowContent aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Text variant="headline" isFlexible>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} color="textMuted" />
      </RowContent>
      <FadeIn key={String(isExpanded)}>
        <View
          style={{marginTop: -SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm}}
          pointerEvents="box-none"
        >
          <GroupChips
            entry={entry}
            descriptors={optionalDescriptors}
            initialCount={isExpanded ? optionalDescriptors.length : 0}
            groupLabel={null}
          />
        </View>
      </FadeIn>
    </RowFrame>
  );
}

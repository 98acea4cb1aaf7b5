import {observer} from 'mobx-react-lite';
import {useState, type ReactNode} from 'react';
import {Chip, ChipRow} from '../../components/Chip';
import type {Descriptor} from '../../domain/descriptor';
import type {EntryModel} from '../../stores/EntryModel';
import {DescriptorChip} from './DescriptorChip';

interface GroupChipsProps {
  entry: EntryModel;
  descriptors: readonly Descriptor[];
  /** The chips past this count appear only when answered, or after More. */
  initialCount: number;
  /** Names More for screen readers. Null hides More. */
  groupLabel: string | null;
  leadingChip?: ReactNode;
}

export const GroupChips = observer(function GroupChips({
  entry,
  descriptors,
  initialCount,
  groupLabel,
  leadingChip,
}: GroupChipsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  // A single hidden chip takes no more space than the More chip itself.
  const hasMore = groupLabel !== null && descriptors.length > initialCount + 1;
  const visibleCount = groupLabel === null || (hasMore && !isExpanded) ? initialCount : descriptors.length;
  const visibleDescriptors = descriptors.filter(
    ({id}, index) => index < visibleCount || id === openId || entry.getAnswer(id),
  );
  const toggleLabel = isExpanded ? 'Less' : 'More';

  return (
    <ChipRow>
      {leadingChip}
      {visibleDescriptors.map(descriptor => (
        <DescriptorChip
          key={descriptor.id}
          entry={entry}
          descriptor={descriptor}
          isOpen={descriptor.id === openId}
          onOpenChange={setOpenId}
        />
      ))}
      {hasMore && (
        <Chip
          label={toggleLabel}
          aria-label={`${toggleLabel} ${groupLabel}`}
          aria-expanded={isExpanded}
          isLink
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ChipRow>
  );
});

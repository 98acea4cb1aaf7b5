import {observer} from 'mobx-react-lite';
import type {BadgeProps} from '../../components/Badge';
import {Glass} from '../../components/Glass';
import type {EntryState} from '../../domain/entry';
import type {EntryModel} from '../../stores/EntryModel';

export const STATE_BADGES: Record<EntryState, BadgeProps> = {
  draft: {label: 'Draft', tone: 'neutral'},
  reviewed: {label: 'Reviewed', tone: 'accent'},
  exported: {label: 'Exported', tone: 'inStyle'},
};

export const EntryGlass = observer(function EntryGlass({entry, height}: {entry: EntryModel; height: number}) {
  return (
    <Glass
      height={height}
      colorValue={entry.getAnswer('appearance.color')?.value}
      headColorValue={entry.getAnswer('appearance.head_color')?.value}
    />
  );
});

import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {Columns} from '../../components/Stack';
import {SECTIONS, type Section} from '../../domain/sections';
import {joinDetails} from '../../domain/text';
import type {EntryModel} from '../../stores/EntryModel';
import {STATE_BADGES} from '../shared/entryDisplay';
import {EntryNotices} from '../shared/EntryNotices';
import {buildEditEntryAction} from '../shared/entryRoutes';
import {useTopBar} from '../shared/navigationHooks';
import {Screen} from '../shared/Screen';
import {useNavigator} from '../shared/ScreenContext';
import {ConsensusCard} from './ConsensusCard';
import {ReviewFooter} from './ReviewFooter';
import {SectionCard} from './SectionCard';
import {SheetWarnings} from './SheetWarnings';
import {TotalSummary} from './TotalSummary';

const LEFT_SECTIONS = SECTIONS.slice(0, 2);
const RIGHT_SECTIONS = SECTIONS.slice(2);

/** A separate component, so that a change of the entry's state does not re-render the sections. */
const ReviewTopBar = observer(function ReviewTopBar({entry}: {entry: EntryModel}) {
  const navigator = useNavigator();
  useTopBar({
    title: `Review ${entry.getField('entryNumber')}`,
    subtitle: joinDetails([entry.state === 'draft' ? null : STATE_BADGES[entry.state].label, entry.styleLabel]),
    actions: [buildEditEntryAction(navigator, entry)],
  });
  return null;
});

export function ReviewScreen({entry}: {entry: EntryModel}): ReactElement {
  const renderSection = (section: Section): ReactElement => (
    <SectionCard key={section} entry={entry} section={section} />
  );
  return (
    <Screen width="wide" footer={<ReviewFooter entry={entry} />}>
      <ReviewTopBar entry={entry} />
      <Columns
        left={
          <>
            <TotalSummary entry={entry} />
            <EntryNotices entry={entry} />
            <SheetWarnings entry={entry} />
            {LEFT_SECTIONS.map(renderSection)}
          </>
        }
        right={
          <>
            {RIGHT_SECTIONS.map(renderSection)}
            <ConsensusCard entry={entry} />
          </>
        }
      />
    </Screen>
  );
}

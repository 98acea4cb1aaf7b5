import {observer} from 'mobx-react-lite';
import {Badge} from '../../components/Badge';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {EntryModel} from '../../stores/EntryModel';
import {EntryGlass, STATE_BADGES} from './entryDisplay';

/** The glass, number, state and style that identify an entry in a row. */
export const EntryHeading = observer(function EntryHeading({entry}: {entry: EntryModel}) {
  return (
    <>
      <EntryGlass entry={entry} height={36} />
      <Stack gap="none" isFlexible>
        <Row wraps>
          <Text variant="headline">{entry.getField('entryNumber')}</Text>
          <Badge {...STATE_BADGES[entry.state]} />
        </Row>
        <Text variant="secondary" color="textMuted">
          {entry.styleLabel}
        </Text>
      </Stack>
    </>
  );
});

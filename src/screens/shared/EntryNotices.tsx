import {observer} from 'mobx-react-lite';
import {Banner} from '../../components/Banner';
import {formatCount} from '../../domain/text';
import {findUnknownStyleId} from '../../guidelines/entryStyle';
import type {EntryModel} from '../../stores/EntryModel';
import {useNavigator} from './ScreenContext';

/** The banners about an entry's style and stored answers, on tasting and on Review. */
export const EntryNotices = observer(function EntryNotices({entry}: {entry: EntryModel}) {
  const navigator = useNavigator();
  const unknownStyleId = findUnknownStyleId(entry.styleIds);
  const unknownAnswerCount = entry.unknownAnswerIds.length;
  return (
    <>
      {unknownStyleId !== null && (
        <Banner
          tone="offStyle"
          icon="triangleAlert"
          action={{
            label: 'Choose style',
            onPress: () => navigator.navigate({name: 'EntryDetails', ...entry.routeParams}),
          }}
        >
          {`This version of the app does not have the style “${unknownStyleId}”. Your answers, scores and comments are kept.`}
        </Banner>
      )}
      {unknownAnswerCount > 0 && (
        <Banner icon="info">
          {`Kept but not shown: ${formatCount(unknownAnswerCount, 'answer')} for a descriptor that no longer exists.`}
        </Banner>
      )}
      {entry.getField('hasChangedStyle') && (
        <Banner
          icon="info"
          action={{label: 'Dismiss', onPress: () => entry.applyEdit(record => ({...record, hasChangedStyle: false}))}}
        >
          The style has changed. Suggested scores were recomputed, and your own scores and edited comments were kept.
        </Banner>
      )}
    </>
  );
});

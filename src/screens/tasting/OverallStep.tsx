import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {LinkButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {CheckRow} from '../../components/CheckRow';
import {Segments} from '../../components/Segments';
import {Columns, Row} from '../../components/Stack';
import {Heading, Text} from '../../components/Text';
import {setAcceptedAdvice, setRating} from '../../domain/answerEdits';
import {listAdvice, type Advice} from '../../domain/comments/advice';
import {RATING_KEYS, RATING_LABELS, RATING_VALUES, type RatingKey} from '../../domain/ratings';
import type {EntryModel} from '../../stores/EntryModel';
import {useStores} from '../shared/ScreenContext';
import {useSelector} from '../shared/useSelector';

const RATING_OPTIONS = RATING_VALUES.map(value => ({value, label: String(value)}));

const RatingCard = observer(function RatingCard({entry, ratingKey}: {entry: EntryModel; ratingKey: RatingKey}) {
  const {tasting} = useStores();
  const rating = entry.getRating(ratingKey);
  const {name, lowest, highest} = RATING_LABELS[ratingKey];

  const selectRating = (value: number): void => {
    tasting.setLastAnswerId(ratingKey);
    entry.applyEdit((record, context) => setRating(record, context, ratingKey, value === rating ? null : value));
  };

  return (
    <Card>
      <Heading>{name}</Heading>
      <Segments<number>
        label={name}
        options={RATING_OPTIONS}
        selectedValue={rating ?? undefined}
        onSelect={selectRating}
      />
      <Row justify="space-between" wraps>
        <Text variant="secondary" color="textMuted">
          {lowest}
        </Text>
        <Text variant="secondary" color="textMuted" align="right" isFlexible>
          {highest}
        </Text>
      </Row>
    </Card>
  );
});

function selectAdvice(entry: EntryModel): Advice[] {
  return listAdvice(entry.evaluation);
}

const AdviceCard = observer(function AdviceCard({entry}: {entry: EntryModel}) {
  const {tasting} = useStores();
  const offeredAdvice = useSelector(entry, selectAdvice);
  const offeredIds = offeredAdvice.map(({id}) => id);
  const acceptedIds = entry.getField('acceptedAdviceIds');
  const isAllAccepted = offeredIds.every(id => acceptedIds.includes(id));

  const acceptAdvice = (adviceIds: string[]): void => {
    tasting.setLastAnswerId(adviceIds.at(-1) ?? null);
    entry.applyEdit((record, context) => setAcceptedAdvice(record, context, adviceIds));
  };

  return (
    <Card gap="xs">
      <Row justify="space-between" wraps>
        <Heading>Advice for the brewer</Heading>
        {offeredIds.length > 1 && (
          <LinkButton
            label={isAllAccepted ? 'Clear all' : 'Tick all'}
            onPress={() => acceptAdvice(isAllAccepted ? [] : offeredIds)}
          />
        )}
      </Row>
      <Text variant="secondary" color="textMuted">
        {offeredIds.length === 0
          ? 'Advice appears here once you have answered the other steps.'
          : 'Only what you tick is printed.'}
      </Text>
      {offeredAdvice.map(({id, text}) => (
        <CheckRow
          key={id}
          label={text}
          isChecked={acceptedIds.includes(id)}
          onChange={isChecked =>
            acceptAdvice(isChecked ? [...acceptedIds, id] : acceptedIds.filter(acceptedId => acceptedId !== id))
          }
        />
      ))}
    </Card>
  );
});

export function OverallStep({entry}: {entry: EntryModel}): ReactElement {
  return (
    <Columns
      left={RATING_KEYS.map(ratingKey => (
        <RatingCard key={ratingKey} entry={entry} ratingKey={ratingKey} />
      ))}
      right={<AdviceCard entry={entry} />}
    />
  );
}

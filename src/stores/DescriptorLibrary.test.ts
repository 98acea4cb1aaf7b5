import {seedDescriptor, seedFlight, seedServices, JUDGED} from '../../test/seed';
import {setAcceptedAdvice} from '../domain/answerEdits';
import {listAdvice} from '../domain/comments/advice';

function seedUsage(isReviewed) {
  const {stores} = seedServices();
  const id = seedDescriptor(stores, {defaultAppropriate: false});
  const [entry] = seedFlight(stores, {
    entries: [{...JUDGED, answers: {...JUDGED.answers, [id]: 2}, isReviewed}],
  }).entries;
  const [descriptor] = stores.descriptors.customDescriptors;
  const renameDescriptor = name => stores.descriptorLibrary.updateDescriptor(descriptor, {...descriptor, name});
  return {entry, renameDescriptor};
}

test('updateDescriptor keeps the accepted advice of a renamed descriptor', () => {
  const {entry, renameDescriptor} = seedUsage(false);
  entry.applyEdit((record, context) => setAcceptedAdvice(record, context, [listAdvice(entry.evaluation)[0].id]));

  renameDescriptor('Kumquat');

  expect(entry.record.results.overall.draftedComment).toContain(listAdvice(entry.evaluation)[0].text);
});

test('updateDescriptor leaves the results of a reviewed entry unchanged', () => {
  const {entry, renameDescriptor} = seedUsage(true);
  const {results} = entry.record;

  renameDescriptor('Kumquat');

  expect(entry.record.results).toEqual(results);
});

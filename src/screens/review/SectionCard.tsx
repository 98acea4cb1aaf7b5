import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {LinkButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row, Stack} from '../../components/Stack';
import {Stepper} from '../../components/Stepper';
import {Heading, Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {getFinalComment, getFinalScore} from '../../domain/entry';
import {MAX_LENGTHS} from '../../domain/limits';
import {listNotes} from '../../domain/notes';
import {regenerateComment, setSectionComment, setSectionScore} from '../../domain/results';
import {MAX_SECTION_SCORES, SECTION_LABELS, type Section} from '../../domain/sections';
import {formatCount} from '../../domain/text';
import type {EntryModel} from '../../stores/EntryModel';
import {SPACING} from '../../theme/tokens';
import {useNavigator, useServices, useStores} from '../shared/ScreenContext';
import {JudgingNotes} from './JudgingNotes';
import {UnansweredLinks} from './UnansweredLinks';

export const SectionCard = observer(function SectionCard({entry, section}: {entry: EntryModel; section: Section}) {
  const {tasting} = useStores();
  const {dialogs} = useServices();
  const navigator = useNavigator();
  const result = entry.getResult(section);
  const label = SECTION_LABELS[section];
  const comment = getFinalComment(result);

  const openAnswers = (descriptorId: string | null): void => {
    if (entry.showSection(section)) {
      tasting.setScrollTarget(descriptorId);
      navigator.navigate({name: 'Tasting', ...entry.routeParams});
    }
  };
  const requestRegeneration = async (): Promise<void> => {
    const isConfirmed =
      result.editedComment === null ||
      (await dialogs.requestConfirmation({
        title: `Replace your ${label} comment?`,
        message: 'It is rebuilt from your answers, and your edits are lost.',
        confirmLabel: 'Replace',
        cancelLabel: 'Keep mine',
        isDestructive: true,
      }));
    if (isConfirmed) {
      entry.applyEdit((record, context) => regenerateComment(record, context, section));
    }
  };

  return (
    <Card>
      <Row justify="space-between" wraps>
        <Stack gap="none">
          <Heading variant="title">{label}</Heading>
          <Text variant="secondary" color="textMuted">
            {result.suggestedScore === null ? 'No suggestion' : `Suggested ${result.suggestedScore}`}
          </Text>
        </Stack>
        <Stepper
          label={`${label} score`}
          value={getFinalScore(result)}
          max={MAX_SECTION_SCORES[section]}
          onChange={score => entry.applyEdit(record => setSectionScore(record, section, score))}
        />
      </Row>
      <TextField
        label={null}
        aria-label={`${label} comment`}
        placeholder="Write a comment, or answer this step to draft one."
        multiline
        minLineCount={2}
        maxLength={MAX_LENGTHS.comment}
        error={
          comment.length >= MAX_LENGTHS.comment
            ? `A comment holds up to ${formatCount(MAX_LENGTHS.comment, 'character')}.`
            : null
        }
        value={comment}
        onChangeText={text => entry.applyEdit(record => setSectionComment(record, section, text))}
      />
      <View style={{marginVertical: -SPACING.sm}}>
        <Row justify="space-between" wraps>
          <LinkButton
            label="Regenerate comment"
            accessibilityLabel={`Regenerate comment, ${label}`}
            icon="refreshCw"
            onPress={requestRegeneration}
          />
          <LinkButton
            label="Edit answers"
            accessibilityLabel={`Edit answers, ${label}`}
            onPress={() => openAnswers(null)}
          />
        </Row>
      </View>
      {result.hasChangedAnswers && (
        <Banner icon="info">
          {`The answers changed after you set this ${result.editedComment === null ? 'score' : 'comment'}. Check that it still fits.`}
        </Banner>
      )}
      <UnansweredLinks entry={entry} section={section} onOpen={openAnswers} />
      <JudgingNotes notes={listNotes(result)} />
    </Card>
  );
});

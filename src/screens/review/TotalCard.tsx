import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Pulse} from '../../components/Motion';
import {ProgressBar, type BarSegment} from '../../components/ProgressBar';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {BANDS, formatBandRange, getBand} from '../../domain/bands';
import {MAX_TOTAL} from '../../domain/sections';
import type {EntryModel} from '../../stores/EntryModel';
import {EntryGlass} from '../shared/entryDisplay';

interface TotalCardProps {
  entry: EntryModel;
  total: number | null;
  /** Shown under the bar. */
  caption: string | null;
}

export function TotalCard({entry, total, caption}: TotalCardProps): ReactElement {
  const band = total === null ? null : getBand(total);
  const segments = [...BANDS]
    .reverse()
    .map((item): BarSegment => ({color: item === band ? 'accent' : 'summaryTrack', weight: item.max - item.min + 1}));
  return (
    <Card color="summaryBackground">
      <Row justify="space-between" wraps>
        <Row>
          <EntryGlass entry={entry} height={52} />
          <Row gap="xs" align="baseline">
            <Pulse value={total}>
              <Text variant="total" color="summaryText">
                {total ?? '–'}
              </Text>
            </Pulse>
            <Text color="summaryTextMuted">{`/ ${MAX_TOTAL}`}</Text>
          </Row>
        </Row>
        {band && (
          <Stack gap="none" align="flex-end">
            <Text variant="title" color="accent">
              {band.label}
            </Text>
            <Text variant="secondary" color="summaryTextMuted">
              {formatBandRange(band)}
            </Text>
          </Stack>
        )}
      </Row>
      <ProgressBar segments={segments} />
      {caption !== null && (
        <Text variant="caption" color="summaryTextMuted">
          {caption}
        </Text>
      )}
    </Card>
  );
}

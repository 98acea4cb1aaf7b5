import {Fragment, type ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Heading, Text} from '../../components/Text';
import type {Descriptor} from '../../domain/descriptor';
import {formatRange} from '../../domain/scales';
import {getScale, type StyleProfile} from '../../domain/style';
import {getDisplayedRange} from './verdictDisplay';

interface ExpectationPanelProps {
  descriptors: readonly Descriptor[];
  style: StyleProfile;
}

export function ExpectationPanel({descriptors, style}: ExpectationPanelProps): ReactElement {
  const expectations = descriptors.flatMap(descriptor => {
    const range = getDisplayedRange(descriptor, style);
    return range === null ? [] : [{name: descriptor.name, rangeLabel: formatRange(getScale(descriptor, style), range)}];
  });
  return (
    <Card color="inStyleTint" gap="xs">
      <Heading variant="captionStrong" color="inStyle">
        The style expects
      </Heading>
      <Text variant="secondary">
        {expectations.length === 0 && 'No fixed ranges here. Judge it against what the brewer declared.'}
        {expectations.map(({name, rangeLabel}, index) => (
          <Fragment key={name}>
            {index > 0 && '\u00a0· '}
            <Text variant="label">{name}</Text>
            {`\u00a0${rangeLabel}`}
          </Fragment>
        ))}
      </Text>
    </Card>
  );
}

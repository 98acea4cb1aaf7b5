import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Heading, Text} from '../../components/Text';
import type {Descriptor} from '../../domain/descriptor';
import {formatRange} from '../../domain/scales';
import {getScale, type StyleProfile} from '../../domain/style';
import {SPACING} from '../../theme/tokens';
import {getDisplayedRange} from './verdictDisplay';

/** Each expectation is its own item, so that a line never breaks inside a range. */
const LIST_STYLE = {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2} as const;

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
      <View style={LIST_STYLE}>
        {expectations.length === 0 && (
          <Text variant="secondary">No fixed ranges here. Judge it against what the brewer declared.</Text>
        )}
        {expectations.map(({name, rangeLabel}) => (
          <Text key={name} variant="secondary">
            <Text variant="label">{name}</Text>
            {` ${rangeLabel}`}
          </Text>
        ))}
      </View>
    </Card>
  );
}

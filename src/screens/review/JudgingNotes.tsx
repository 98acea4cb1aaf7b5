import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Note} from '../../domain/entry';
import {useLayout} from '../../theme/useLayout';

export function JudgingNotes({notes}: {notes: readonly Note[]}): ReactElement | null {
  const {fontScale} = useLayout();
  if (notes.length === 0) {
    return null;
  }
  return (
    <Card color="controlBackground" gap="xs" isNested>
      <Row>
        <Icon name="eyeOff" size={15} color="textMuted" />
        <Text variant="captionStrong" color="textMuted">
          Judging notes · not on the sheet
        </Text>
      </Row>
      {notes.map(({deductionTenths, text}, index) => (
        <Row key={index} gap="xs" align="flex-start">
          {deductionTenths > 0 && (
            <View style={{minWidth: 32 * fontScale}}>
              <Text variant="captionStrong" color="offStyle">{`−${deductionTenths / 10}`}</Text>
            </View>
          )}
          <Text variant="caption" isFlexible>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

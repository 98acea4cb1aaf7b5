import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from '../components/Banner';
import {Card} from '../components/Card';
import {Icon} from '../components/Icon';
import {Segments} from '../components/Segments';
import {Row} from '../components/Stack';
import {Stepper} from '../components/Stepper';
import {Text} from '../components/Text';
import {BANDS, formatBandRange, getBand} from '../domain/bands';
import {getFinalScore} from '../domain/entry';
import {computeGuideBand, getBandMidpoint, proposeTotal} from '../domain/guideBand';
import {MAX_SECTION_SCORES, MAX_TOTAL, SECTION_LABELS, SECTIONS} from '../domain/sections';
import {CUSTOMARY_MIN_TOTAL, distributeTotal, findLowTotalReminder, setTotal} from '../domain/setTotal';
import type {EntryModel} from '../stores/EntryModel';
import {FooterActions, FooterButton} from './shared/FooterActions';
import {Screen} from './shared/Screen';
import {useNavigator} from './shared/ScreenContext';

const BAND_OPTIONS = BANDS.map(band => ({
  value: band,
  label: `${band.label}\n${formatBandRange(band)}`,
  accessibilityLabel: `${band.label} ${formatBandRange(band)}`,
}));

export const SetTotalScreen = observer(function SetTotalScreen({entry}: {entry: EntryModel}) {
  const navigator = useNavigator();
  const [targetTotal, setTargetTotal] = useState(() => proposeTotal(entry.total, computeGuideBand(entry.evaluation)));
  const reminder = findLowTotalReminder(targetTotal);
  const scores = distributeTotal(entry.record, targetTotal);

  const applyTotal = (): void => {
    if (navigator.isActive() && entry.applyEdit(record => setTotal(record, targetTotal))) {
      navigator.goBack();
    }
  };

  return (
    <Screen
      footer={
        <FooterActions>
          <FooterButton label={`Set total to ${targetTotal}`} icon="check" onPress={applyTotal} />
        </FooterActions>
      }
    >
      <Card>
        <Row justify="center">
          <Stepper label="total" value={targetTotal} max={MAX_TOTAL} isLarge onChange={setTargetTotal} />
        </Row>
        <Segments
          label="Band"
          isGrid
          options={BAND_OPTIONS}
          selectedValue={getBand(targetTotal)}
          onSelect={band => setTargetTotal(Math.max(CUSTOMARY_MIN_TOTAL, getBandMidpoint(band)))}
        />
      </Card>
      {reminder !== null && <Banner icon="info">{reminder}</Banner>}
      <Card>
        {SECTIONS.map(section => (
          <Row key={section} wraps>
            <Text isFlexible>{SECTION_LABELS[section]}</Text>
            <Text color="textMuted">{getFinalScore(entry.getResult(section)) ?? '–'}</Text>
            <Icon name="arrowRight" size={14} color="textMuted" />
            <View style={{minWidth: 56}}>
              <Text variant="score" align="right">
                {scores[section]}
                <Text variant="secondary" color="textMuted">{` /${MAX_SECTION_SCORES[section]}`}</Text>
              </Text>
            </View>
          </Row>
        ))}
      </Card>
      <Text variant="secondary" color="textMuted">
        Sections with deductions give up more. You can undo this on Review.
      </Text>
    </Screen>
  );
});

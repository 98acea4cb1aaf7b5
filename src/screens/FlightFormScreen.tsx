import {observer} from 'mobx-react-lite';
import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {SelectField} from '../components/Field';
import {Row, Stack} from '../components/Stack';
import {Stepper} from '../components/Stepper';
import {Text} from '../components/Text';
import {TextField} from '../components/TextField';
import {formatLongDate, getLocalDate} from '../domain/calendarDate';
import {MAX_SCORE_TOLERANCE} from '../domain/consensus';
import {FLIGHT_DEFAULTS, flightFormSchema, type FlightFields} from '../domain/flight';
import type {FlightModel} from '../stores/FlightModel';
import {useFlightDeletion} from './shared/deletionHooks';
import {getFlightRoute} from './shared/entryRoutes';
import {FooterActions, FooterButton} from './shared/FooterActions';
import {useTopBar} from './shared/navigationHooks';
import {PositionField} from './shared/PositionField';
import {Screen} from './shared/Screen';
import {useNavigator, useServices, useStores} from './shared/ScreenContext';
import {UploadNamesOption} from './shared/UploadNamesOption';
import {useForm} from './shared/useForm';

function DateField({date, onChange}: {date: string; onChange(date: string): void}): ReactElement {
  const {DatePicker} = useServices();
  const [isExpanded, setIsExpanded] = useState(false);

  const togglePicker = (): void => {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  };
  const selectDate = (selectedDate: string): void => {
    setIsExpanded(false);
    onChange(selectedDate);
  };

  return (
    <SelectField
      label="Date"
      value={formatLongDate(date)}
      icon="calendar"
      isExpanded={isExpanded}
      onPress={togglePicker}
    >
      {isExpanded && <DatePicker date={date} onSelect={selectDate} onDismiss={() => setIsExpanded(false)} />}
    </SelectField>
  );
}

export const FlightFormScreen = observer(function FlightFormScreen({flight}: {flight?: FlightModel}) {
  const {flights, profile} = useStores();
  const {getCurrentTime} = useServices();
  const navigator = useNavigator();
  const requestDeletion = useFlightDeletion();
  const form = useForm(flightFormSchema, () => {
    const date = getLocalDate(getCurrentTime());
    // Flights of one day usually belong to one competition.
    const competitionName = flights.flights.find(({record}) => record.date === date)?.record.competitionName;
    const fields = flight?.record ?? {
      ...FLIGHT_DEFAULTS,
      name: '',
      date,
      competitionName,
      position: profile.record.defaultPosition,
    };
    return {...fields, competitionName: fields.competitionName ?? '', coJudge: fields.coJudge ?? ''};
  });
  const {date, position, scoreTolerance, usesUploadFileNames} = form.values;
  useTopBar({title: flight ? 'Edit flight' : 'New flight'});

  const saveFlight = (fields: FlightFields): void => {
    if (flight === undefined) {
      const addedFlight = flights.addFlight(fields);
      if (addedFlight) {
        navigator.navigate({name: 'Flights'}, getFlightRoute(addedFlight.id));
      }
    } else if (flight.updateFlight(fields)) {
      navigator.goBack();
    }
  };
  const deleteFlight = async (): Promise<void> => {
    if (flight && (await requestDeletion(flight))) {
      navigator.navigate({name: 'Flights'});
    }
  };

  return (
    <Screen
      footer={
        <FooterActions>
          <FooterButton label="Save flight" onPress={() => form.submit(saveFlight)} />
        </FooterActions>
      }
    >
      <TextField
        label="Name"
        placeholder="Table 3"
        autoFocus={!flight}
        autoCapitalize="sentences"
        {...form.bindTextField('name', 'competitionName')}
      />
      <TextField
        label="Competition"
        isOptional
        autoCapitalize="words"
        {...form.bindTextField('competitionName', 'coJudge')}
      />
      <DateField date={date} onChange={selectedDate => form.setValues({date: selectedDate})} />
      <PositionField label="Table position" position={position} onChange={value => form.setValues({position: value})} />
      <TextField
        label="Co-judge"
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
        {...form.bindTextField('coJudge')}
      />
      <Card gap="xs">
        <Row justify="space-between" wraps>
          <Stack gap="none">
            <Text>Score tolerance</Text>
            <Text variant="caption" color="textMuted">
              Between two judges
            </Text>
          </Stack>
          <Stepper
            label="score tolerance"
            value={scoreTolerance}
            max={MAX_SCORE_TOLERANCE}
            showsMax={false}
            onChange={value => form.setValues({scoreTolerance: value})}
          />
        </Row>
        <UploadNamesOption
          isChecked={usesUploadFileNames}
          onChange={value => form.setValues({usesUploadFileNames: value})}
        />
      </Card>
      {flight && <Button label="Delete flight" icon="trash" variant="destructive" onPress={deleteFlight} />}
    </Screen>
  );
});

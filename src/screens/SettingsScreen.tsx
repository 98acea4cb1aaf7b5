import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {Banner} from '../components/Banner';
import {Card} from '../components/Card';
import {Field} from '../components/Field';
import {Icon} from '../components/Icon';
import {ListRow} from '../components/ListRow';
import {Segments, type SegmentOption} from '../components/Segments';
import {Heading, Text} from '../components/Text';
import type {PaperSize} from '../domain/scoresheet';
import {formatCount, joinDetails} from '../domain/text';
import {useIsActive} from './shared/navigationHooks';
import {PositionField} from './shared/PositionField';
import {Screen} from './shared/Screen';
import {useNavigator, useStores} from './shared/ScreenContext';

const PAPER_OPTIONS: SegmentOption<PaperSize>[] = [
  {value: 'letter', label: 'US Letter'},
  {value: 'a4', label: 'A4'},
];

const BackupRows = observer(function BackupRows() {
  const {backups, delivery} = useStores();
  // Re-renders on each visit, because loading a flight can find another unreadable record.
  useIsActive();
  const unreadableCount = backups.countUnreadableRecords();
  const isBusy = backups.isRestoring || delivery.isBusy;
  return (
    <>
      <View>
        <ListRow
          isFirst
          isLast={false}
          title="Save a backup"
          subtitle="Your data is only on this device"
          trailing={<Icon name="download" color="link" />}
          isDisabled={isBusy}
          onPress={() => backups.saveBackup()}
        />
        <ListRow
          isFirst={false}
          isLast
          title={backups.isRestoring ? 'Restoring…' : 'Restore from a backup'}
          subtitle="Adds what is missing and keeps newer work"
          trailing={<Icon name="folderOpen" color="link" />}
          isDisabled={isBusy}
          onPress={() => backups.restoreBackup()}
        />
      </View>
      {unreadableCount > 0 && (
        <Banner icon="info">{`${formatCount(unreadableCount, 'saved item')} could not be read. The raw data is kept, and is part of every backup.`}</Banner>
      )}
    </>
  );
});

export const SettingsScreen = observer(function SettingsScreen() {
  const {profile, descriptors} = useStores();
  const navigator = useNavigator();
  const {record} = profile;

  return (
    <Screen>
      <View>
        <ListRow
          isFirst
          isLast={false}
          title={profile.hasName ? record.name : 'Add your name'}
          subtitle={joinDetails(['Profile', record.judgeId, record.rank])}
          onPress={() => navigator.navigate({name: 'Profile'})}
        />
        <ListRow
          isFirst={false}
          isLast
          title="Descriptor library"
          subtitle={`${formatCount(descriptors.customDescriptors.length, 'descriptor')} of your own`}
          onPress={() => navigator.navigate({name: 'DescriptorLibrary'})}
        />
      </View>
      <Card gap="md">
        <PositionField
          label="Default table position"
          position={record.defaultPosition}
          onChange={defaultPosition => profile.updateProfile({defaultPosition})}
        />
        <Field label="Paper size">
          <Segments
            label="Paper size"
            options={PAPER_OPTIONS}
            selectedValue={record.paperSize}
            onSelect={paperSize => profile.updateProfile({paperSize})}
          />
        </Field>
      </Card>
      <BackupRows />
      <Card gap="xs">
        <Heading>2021 Beer Style Guidelines</Heading>
        <Text variant="secondary" color="textMuted">
          Style names, codes and statistics come from the 2021 guidelines of the Beer Judge Certification Program,
          copyright BJCP, Inc. (bjcp.org). This app is not affiliated with or endorsed by the BJCP.
        </Text>
        <Text variant="secondary" color="textMuted">
          The expected ranges are model-labelled readings of the guidelines. Where you read a style differently, your
          judgment stands.
        </Text>
      </Card>
    </Screen>
  );
});

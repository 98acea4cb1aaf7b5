import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {Divider} from '../../components/Card';
import {Glass} from '../../components/Glass';
import {Row} from '../../components/Stack';
import {Heading, Text} from '../../components/Text';
import type {Profile} from '../../domain/profile';
import {SPACING} from '../../theme/tokens';
import {FooterActions, FooterButton} from '../shared/FooterActions';
import {Screen} from '../shared/Screen';
import {useNavigator, useStores} from '../shared/ScreenContext';
import {ProfileFields, useProfileForm, type ProfileForm} from './ProfileFields';

function SaveProfileButton({form, onSaved}: {form: ProfileForm; onSaved(): void}): ReactElement {
  const {profile} = useStores();

  const saveProfile = (fields: Partial<Profile>): void => {
    if (profile.updateProfile(fields)) {
      onSaved();
    }
  };

  return (
    <FooterActions>
      <FooterButton label="Save profile" onPress={() => form.submit(saveProfile)} />
    </FooterActions>
  );
}

export const WelcomeScreen = observer(function WelcomeScreen() {
  const {profile, backups} = useStores();
  const navigator = useNavigator();
  const form = useProfileForm(profile.record);

  const restoreBackup = async (): Promise<void> => {
    if (await backups.restoreBackup()) {
      navigator.showTabs();
    }
  };

  return (
    <Screen hasTopBar={false} footer={<SaveProfileButton form={form} onSaved={navigator.showTabs} />}>
      <View style={{paddingTop: SPACING.xl}}>
        <Row align="flex-end">
          <Glass height={60} colorValue={1} />
          <Glass height={72} colorValue={4} />
          <Glass height={60} colorValue={9} />
        </Row>
      </View>
      <Heading aria-level={1} variant="display">
        Who’s judging?
      </Heading>
      <Text color="textMuted">
        This goes at the top of every scoresheet. Nothing leaves this device until you share it.
      </Text>
      <ProfileFields form={form} />
      <Divider />
      <LinkButton
        label={backups.isRestoring ? 'Restoring…' : 'New device? Restore from a backup'}
        icon="folderOpen"
        isDisabled={backups.isRestoring}
        onPress={restoreBackup}
      />
    </Screen>
  );
});

export const ProfileScreen = observer(function ProfileScreen() {
  const {profile, toasts} = useStores();
  const navigator = useNavigator();
  const form = useProfileForm(profile.record);

  const closeForm = (): void => {
    navigator.goBack();
    toasts.showSuccess('Profile saved');
  };

  return (
    <Screen footer={<SaveProfileButton form={form} onSaved={closeForm} />}>
      <ProfileFields form={form} />
    </Screen>
  );
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { TextButton } from '../../components/TextButton';
import type { Navigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';
import { Row } from '../../theme/layout';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';
import { AccountHeader } from './AccountHeader';
import { ExportAndHistoryLinks } from './ExportAndHistoryLinks';
import { MusicLinks } from './MusicLinks';
import { PreferenceList } from './PreferenceList';
import { SignInCard } from './SignInCard';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { api, shareService } = useServices();
  const requireSignIn = useRequireSignIn();
  const user = useStore(useStores().session, state => state.user);

  return (
    <Screen header={<TabHeader title="Profile" />}>
      {user ? (
        <AccountHeader email={user.email} />
      ) : (
        <SignInCard onSignIn={requireSignIn} />
      )}
      <MusicLinks />
      <PreferenceList />
      <ExportAndHistoryLinks />
      {user && (
        <>
          <SignOutButton />
          <Button
            variant="danger"
            label="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      )}
      <Row $wrap $justify="center" $gap="xl">
        <TextButton
          label="Privacy"
          onPress={() => shareService.openUrl(`${api.serverUrl}/privacy.html`)}
        />
        <TextButton
          label="Licences"
          onPress={() => navigation.navigate('Licenses')}
        />
      </Row>
    </Screen>
  );
}

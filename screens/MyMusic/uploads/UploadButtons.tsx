import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../../components/Button';
import { useToasts } from '../../../components/useToasts';
import { getErrorMessage } from '../../../model/errors';
import type { Navigation } from '../../../navigation/routes';
import { useUploads } from '../../../stores/bpm/uploadQueries';
import { selectIsSignedIn } from '../../../stores/sessionStore';
import { useStores } from '../../../stores/StoresContext';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { BuildFromButton } from '../BuildFromButton';
import { UploadQueueCard } from './UploadQueueCard';

/** The footer of the uploads, below the file that is being sent. */
export function UploadButtons(): ReactElement {
  const { showToast } = useToasts();
  const navigation = useNavigation<Navigation>();
  const { session, uploadQueue } = useStores();
  const { hasLargeText } = useLayoutSize();
  const isSignedIn = useStore(session, selectIsSignedIn);
  const songs = (useUploads().data?.uploads ?? [])
    .map(({ song }) => song)
    .filter(song => song.isPlaylistEligible);
  const canBuild = songs.length > 0;

  function addTracks(): void {
    uploadQueue
      .getState()
      .pickTracks()
      .catch(error => showToast(getErrorMessage(error)));
  }

  const buttons = isSignedIn ? (
    <ButtonRow>
      <Button
        grow
        variant={canBuild ? 'outlined' : 'primary'}
        icon="plus"
        label="Add songs"
        onPress={addTracks}
      />
      {canBuild && (
        <BuildFromButton
          label="Build from these"
          source="uploads"
          listSongs={() => songs}
        />
      )}
    </ButtonRow>
  ) : (
    <Button
      variant="primary"
      label="Sign in to add songs"
      onPress={() => navigation.navigate('SignIn', { purpose: 'upload' })}
    />
  );
  return (
    <>
      {!hasLargeText && <UploadQueueCard />}
      {buttons}
    </>
  );
}

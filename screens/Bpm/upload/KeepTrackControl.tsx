import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { TextButton } from '../../../components/TextButton';
import type { Navigation } from '../../../navigation/routes';
import { useStores } from '../../../stores/StoresContext';
import { Column, Row } from '../../../theme/layout';
import { useRequireSignIn } from '../../SignIn/useRequireSignIn';
import { TransferProgress } from '../TransferProgress';

/** Keeps the analysed file as a private song, at `correctedBpm` if that is set. */
export function KeepTrackControl({
  correctedBpm,
}: {
  correctedBpm?: number;
}): ReactElement {
  const navigation = useNavigation<Navigation>();
  const requireSignIn = useRequireSignIn();
  const { trackAnalysis } = useStores();
  const upload = useStore(trackAnalysis, state => state.upload);

  async function keepTrack(): Promise<void> {
    if (await requireSignIn('upload')) {
      await trackAnalysis.getState().keepTrack(correctedBpm);
    }
  }

  if (upload.status === 'sending') {
    return (
      <Row $gap="lg">
        <Column $grow>
          <TransferProgress fraction={upload.fraction} />
        </Column>
        <TextButton
          label="Cancel"
          onPress={trackAnalysis.getState().resetUpload}
        />
      </Row>
    );
  }
  if (upload.status === 'done') {
    return (
      <Notice
        tone="success"
        message="Kept in My uploads"
        detail={`${Math.round(upload.result.song.bpm)} BPM. Only you can play it.`}
        action={{
          label: 'Open',
          accessibilityLabel: 'Open My uploads',
          onPress: () => navigation.navigate('Uploads'),
        }}
      />
    );
  }
  return (
    <Column $gap="sm">
      {upload.status === 'failed' && <ErrorNotice error={upload.error} />}
      <Button
        icon="music-box-multiple-outline"
        label="Keep in My uploads"
        onPress={keepTrack}
      />
    </Column>
  );
}

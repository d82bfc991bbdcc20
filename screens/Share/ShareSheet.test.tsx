import { screen } from '@testing-library/react-native';
import { MemoryStore } from '../../test/fakes/MemoryStore';
import { createTestServices } from '../../test/phone/createTestServices';
import {
  pressButton,
  renderApp,
  renderAppAtPath,
  setOnline,
  signInDevice,
} from '../../test/phone/renderApp';
import { chooseMenuAction, openShelf } from '../../test/phone/shelfSteps';
import { storePlaylist } from '../../test/sync/serverPlaylists';

async function findLink() {
  const url: string = (await screen.findByText(/^https:/)).props.children;
  return { url, shareId: url.split('/s/')[1] };
}

describe('the share sheet', () => {
  it('uploads a new playlist before it creates the link', async () => {
    const { api } = await renderApp(await signInDevice());
    await pressButton('Generate');

    await pressButton('Share');

    const { shareId } = await findLink();
    expect((await api.share.getSharedPlaylist(shareId)).title).toBe(
      'Steady 160',
    );
  });

  it('copies the link', async () => {
    const { shareService } = await openShelf(['Tuesday tempo']);
    await chooseMenuAction('Share');

    await pressButton('Copy link');

    expect(shareService.copyText).toHaveBeenCalledWith((await findLink()).url);
  });

  it('opens the system share sheet', async () => {
    const { shareService } = await openShelf(['Tuesday tempo']);
    await chooseMenuAction('Share');

    await pressButton('Send link');

    expect(shareService.shareLink).toHaveBeenCalledWith({
      title: 'Tuesday tempo',
      url: (await findLink()).url,
    });
  });

  it('revokes the link', async () => {
    const { api } = await openShelf(['Tuesday tempo']);
    await chooseMenuAction('Share');
    const { shareId } = await findLink();

    await pressButton('Stop sharing');
    await pressButton('Turn off link');

    await expect(api.share.getSharedPlaylist(shareId)).rejects.toThrow(
      'Not available',
    );
    expect(screen.queryByText(/^https:/)).toBeNull();
  });

  it('shows "Needs connection" while offline', async () => {
    await setOnline(await openShelf(['Tuesday tempo']), false);

    await chooseMenuAction('Share');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('opening a share link', () => {
  async function openLinkSignedOut() {
    const serverStore = new MemoryStore();
    const { api } = await signInDevice(createTestServices({ serverStore }));
    const { id, tracks } = await storePlaylist(api, 'Tuesday tempo', {
      durationS: 600,
    });
    const { shareId } = await api.share.createLink(id);
    const { audioPlayer } = await renderAppAtPath(
      `s/${shareId}`,
      createTestServices({ serverStore }),
    );
    return { audioPlayer, tracks };
  }

  it('acceptance 11: shows read-only tracks with previews and no sign-in prompt', async () => {
    const { audioPlayer, tracks } = await openLinkSignedOut();

    await pressButton(`Preview ${tracks[1].title}`);

    expect(audioPlayer.getAudibleUrls()).toEqual([
      expect.stringContaining(tracks[1].previewUrl),
    ]);
    expect(
      screen.queryAllByRole('button', {
        name: /sign in|save|remove|more actions/i,
      }),
    ).toEqual([]);
  });

  it('plays the playlist from its first track', async () => {
    const { tracks } = await openLinkSignedOut();

    await pressButton('Play previews');

    expect(
      screen.getByRole('button', { name: `Open player: ${tracks[0].title}` }),
    ).toBeOnTheScreen();
  });

  it('shows "Not available" for an unknown link', async () => {
    await renderAppAtPath('s/unknown');

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});

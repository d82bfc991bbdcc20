import { act, screen } from '@testing-library/react-native';
import { MemoryStore } from '../../test/fakes/MemoryStore';
import { createTestServices } from '../../test/phone/createTestServices';
import {
  advanceTime,
  pressButton,
  pressByRole,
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

describe('a playlist that has a link', () => {
  async function openSharedShelf() {
    const services = await signInDevice();
    const { id } = await storePlaylist(services.api, 'Tempo', {
      durationS: 600,
    });
    const { shareId } = await services.api.share.createLink(id);
    return { ...(await renderAppAtPath('shelf', services)), id, shareId };
  }

  it('does not offer a link that another device revoked', async () => {
    const { api, id, shareId } = await openSharedShelf();
    await api.share.revokeLink(id);

    await chooseMenuAction('Share');

    expect((await findLink()).shareId).not.toBe(shareId);
  });

  it('does not offer a link that it cannot check', async () => {
    await setOnline(await openSharedShelf(), false);

    await chooseMenuAction('Share');

    expect(await screen.findByText("Couldn't get the link.")).toBeOnTheScreen();
  });

  it('loses its link when it is deleted just before sign-out', async () => {
    const { api, shareId } = await openSharedShelf();
    await chooseMenuAction('Delete');

    await pressByRole('tab', /Profile/);
    await pressButton('Sign out');

    await expect(api.share.getSharedPlaylist(shareId)).rejects.toThrow(
      'Not available',
    );
  });

  it('says that the link still works after an offline deletion', async () => {
    await setOnline(await openSharedShelf(), false);

    await chooseMenuAction('Delete');

    expect(screen.getByText(/Its link works until you sync/)).toBeOnTheScreen();
  });

  it('warns of that link at sign-out', async () => {
    await setOnline(await openSharedShelf(), false);
    await chooseMenuAction('Delete');

    await pressByRole('tab', /Profile/);
    await pressButton('Sign out');

    expect(screen.getByText(/you deleted still works/)).toBeOnTheScreen();
  });

  it('reports the revoked link when Undo follows the sync', async () => {
    const { foregroundMonitor } = await openSharedShelf();
    await chooseMenuAction('Delete');
    act(() => foregroundMonitor.emit(false));
    await advanceTime(0);

    await pressButton('Undo');

    expect(screen.getByText(/Share it again for a new link/)).toBeOnTheScreen();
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
        name: /sign in|remove|more actions/i,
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

  it('pauses the previews with the button that started them', async () => {
    await openLinkSignedOut();
    await pressButton('Play previews');

    await pressButton('Pause previews');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('resumes the previews at the paused track', async () => {
    const { tracks } = await openLinkSignedOut();
    await pressButton('Play previews');
    await pressButton(/^Open player/);
    await pressButton('Next');
    await pressButton('Minimise');
    await pressButton('Pause previews');

    await pressButton('Play previews');

    expect(
      screen.getByRole('button', { name: `Open player: ${tracks[1].title}` }),
    ).toBeOnTheScreen();
  });

  it('shows "Not available" for an unknown link', async () => {
    await renderAppAtPath('s/unknown');

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});

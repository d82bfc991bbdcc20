import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { AUDIO_TOO_LARGE_MESSAGE, MAX_AUDIO_FILE_BYTES } from '../../model/bpm';
import { SongTable } from '../../stores/music/SongTable';
import { createDeviceSong } from '../../test/factories/deviceSong';
import { createSong } from '../../test/factories/song';
import { createPendingTransfers } from '../../test/fakes/createPendingTransfers';
import { DECODED_CLIP_URL } from '../../test/fakes/FakeAudioPlayer';
import { FakePickedFile } from '../../test/fakes/FakePickedFile';
import { createTestServices } from '../../test/phone/createTestServices';
import {
  advanceTime,
  enterText,
  pressButton,
  pressByRole,
  renderAppAtPath,
  setOnline,
  signInDevice,
} from '../../test/phone/renderApp';

const SONG = createSong({ title: 'Overpass', bpm: 150 });
const ANALYSIS = {
  bpm: 86.2,
  alternateBpm: 172.4,
  verified: true,
  steadiness: 1,
  beatTimesS: [0],
  durationS: 200,
};

async function openTool(
  name,
  services = createTestServices({ songs: [SONG] }),
) {
  await renderAppAtPath('bpm', services);
  await pressByRole('radio', name);
  return services;
}

const getButton = name => screen.getByRole('button', { name });

describe('Tap', () => {
  function tapPad(tapCount, eventNames = ['pressIn', 'press']) {
    const pad = getButton('Tap the beat');
    for (let index = 0; index < tapCount; index++) {
      eventNames.forEach(eventName =>
        fireEvent(pad, eventName, {
          timeStamp: index * 500 + (eventName === 'press' ? 80 : 0),
        }),
      );
    }
  }

  beforeEach(() => openTool('Tap'));

  it('acceptance 9: eight taps 0.5 s apart show 120 BPM', () => {
    tapPad(8);

    expect(getButton('Tap the beat')).toHaveTextContent('120BPM');
  });

  it('shows no tempo before the fourth tap', () => {
    tapPad(3);

    expect(screen.getByText('1 more')).toBeOnTheScreen();
    expect(getButton('Build at this tempo')).toBeDisabled();
  });

  it("announces the tempo after a screen reader's presses", async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    tapPad(5, ['press']);

    await advanceTime(2500);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['120 BPM'],
    ]);
  });

  it('opens Build at half time', async () => {
    tapPad(4);

    await pressByRole('radio', /Half/);
    await pressButton('Build at 60 BPM');

    expect(screen.getByRole('heading', { name: 'Build' })).toBeOnTheScreen();
    expect(screen.getByText('60')).toBeOnTheScreen();
  });

  it('offers the nearest valid tempo when double time is out of range', async () => {
    tapPad(4);

    await pressByRole('radio', /Double/);

    expect(getButton('Tap the beat')).toHaveTextContent('240BPM');
    expect(getButton('Build at 120 BPM')).toBeEnabled();
  });
});

describe('Listen', () => {
  async function identifyClip(identification) {
    const { api, audioRecorder } = await openTool('Listen');
    api.bpm.identifyClip = async () => identification;
    await pressButton('Start listening');
    act(() => audioRecorder.emitSamples(10));
    await advanceTime(0);
  }

  it('shows the identified song and its tempo', async () => {
    await identifyClip({ song: SONG, bpm: SONG.bpm });

    expect(screen.getByText('Overpass')).toBeOnTheScreen();
    expect(getButton('Build at 150 BPM')).toBeEnabled();
  });

  it('shows the tempo of an unknown song', async () => {
    await identifyClip({ song: null, bpm: 97.6 });

    expect(screen.getByLabelText('98 BPM')).toBeOnTheScreen();
  });

  it('shows both tempos of an unknown song with an uncertain octave', async () => {
    await identifyClip({ song: null, bpm: 170, alternateBpm: 85 });

    expect(screen.getByText('This could be 85 or 170 BPM')).toBeOnTheScreen();
  });

  it('reports a clip without a steady beat', async () => {
    await identifyClip({ song: null, bpm: null });

    expect(screen.getByText('No steady beat found')).toBeOnTheScreen();
  });

  it.each([
    ['button', 'Cancel'],
    ['radio', 'Search'],
    ['tab', 'Shelf'],
  ])('releases the microphone on the %s %s', async (role, name) => {
    const { audioRecorder } = await openTool('Listen');
    await pressButton('Start listening');
    expect(audioRecorder.isRecording).toBe(true);

    await pressByRole(role, name);

    expect(audioRecorder.isRecording).toBe(false);
  });

  it('explains a denied microphone and offers Settings, Tap and Search', async () => {
    const { permissionService } = await openTool('Listen');
    permissionService.requestPermission.mockResolvedValue('denied');

    await pressButton('Start listening');

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    expect(
      screen.getAllByRole('button', {
        name: /Open Settings|Tap instead|Search instead/,
      }),
    ).toHaveLength(3);
  });
});

describe('Search', () => {
  it('makes a result a seed', async () => {
    await openTool('Search');
    await enterText('Song or artist', 'overpas');
    await advanceTime(250);
    await pressButton(/^Overpass,.*150 BPM$/);

    await pressByRole('checkbox', 'Use as seed');
    await pressButton('Build at 150 BPM');

    expect(screen.getByText(/1 seed/)).toBeOnTheScreen();
  });
});

describe('Upload', () => {
  async function pickFile(file = new FakePickedFile()) {
    const services = await openTool('Upload', await signInDevice());
    const { requests, sendFile } = createPendingTransfers();
    services.api.bpm.analyzeTrack = sendFile;
    services.api.uploads.createUpload = sendFile;
    services.filePicker.pickFiles.mockResolvedValue([file]);
    await pressButton('Choose a file');
    return requests;
  }

  it.each([
    [0.4, '40%'],
    [1, 'Analysing…'],
  ])('shows a progress of %f as "%s"', async (fraction, expectedText) => {
    const [request] = await pickFile();

    act(() => request.onProgress(fraction));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('aborts the request on Cancel', async () => {
    const [request] = await pickFile();

    await pressButton('Cancel');

    expect(request.signal.aborted).toBe(true);
  });

  it('rejects a file over 50 MB without sending it', async () => {
    const requests = await pickFile(
      new FakePickedFile('mix.wav', MAX_AUDIO_FILE_BYTES + 1),
    );

    expect(screen.getByText(AUDIO_TOO_LARGE_MESSAGE)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('keeps the track at the selected double time', async () => {
    const requests = await pickFile();
    await act(async () => requests[0].resolve(ANALYSIS));

    await pressByRole('radio', /Double/);
    await pressButton('Keep in My uploads');

    expect(requests[1].bpm).toBe(172.4);
  });

  it('disables a double time at which no song can be kept', async () => {
    const [request] = await pickFile();

    await act(async () => request.resolve({ ...ANALYSIS, bpm: 180 }));

    expect(screen.getByRole('radio', { name: /Double/ })).toBeDisabled();
  });

  describe('with an uncertain octave', () => {
    let audioPlayer;

    beforeEach(async () => {
      const services = await openTool('Upload');
      audioPlayer = services.audioPlayer;
      services.api.bpm.analyzeTrack = async () => ({
        ...ANALYSIS,
        isOctaveUncertain: true,
      });
      services.filePicker.pickFiles.mockResolvedValue([new FakePickedFile()]);
      await pressButton('Choose a file');
      await pressButton('Hear 172');
      await act(() => audioPlayer.advanceClock(1));
    });

    it('plays the file with a click at the other tempo', () => {
      const [first, second] = audioPlayer.tones;

      expect(audioPlayer.getAudibleUrls()).toEqual([DECODED_CLIP_URL]);
      expect(second.timeS - first.timeS).toBeCloseTo(60 / 172.4);
    });

    it('stops the file when the user leaves the tab', async () => {
      await pressByRole('tab', 'Shelf');

      expect(audioPlayer.getAudibleUrls()).toEqual([]);
    });
  });

  it('does not retry when the connection returns', async () => {
    const services = await openTool('Upload');
    const analyzeTrack = jest.spyOn(services.api.bpm, 'analyzeTrack');
    services.filePicker.pickFiles.mockResolvedValue([new FakePickedFile()]);
    await setOnline(services, false);
    await pressButton('Choose a file');

    await setOnline(services, true);

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(analyzeTrack).toHaveBeenCalledTimes(1);
  });
});

describe('without a connection', () => {
  it('Listen leads to Tap', async () => {
    await setOnline(await openTool('Listen'), false);
    await pressButton('Start listening');

    await pressButton('Tap instead');

    expect(getButton('Tap the beat')).toBeOnTheScreen();
  });

  it("Search lists the device's songs", async () => {
    const services = await openTool('Search');
    await new SongTable(services.musicStorage).addSongs([
      createDeviceSong({ title: 'Tidewater' }),
    ]);
    await setOnline(services, false);

    await enterText('Song or artist', 'tide');

    expect(await screen.findByText('Tidewater')).toBeOnTheScreen();
  });

  it('Upload leads to My music', async () => {
    const services = await openTool('Upload');
    services.filePicker.pickFiles.mockResolvedValue([new FakePickedFile()]);
    await setOnline(services, false);
    await pressButton('Choose a file');

    await pressButton('Open My music');

    expect(await screen.findByText('Run to your own music')).toBeOnTheScreen();
  });
});

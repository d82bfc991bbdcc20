import { createPlaylist } from '../test/factories/playlist';
import { createTestServices } from '../test/phone/createTestServices';
import { SharedStorage } from '../test/sync/SharedStorage';
import { selectEditedDraft } from './draftStore';
import { createScopeStore } from './scope/scopeStore';

let services, firstTab, secondTab;

const openTab = () => createScopeStore(services).getState().stores;

beforeEach(() => {
  services = { ...createTestServices(), keyValueStore: new SharedStorage() };
  firstTab = openTab();
  secondTab = openTab();
});

it("keeps both tabs' Build settings", () => {
  firstTab.build.getState().updateSettings({ targetBpm: 172 });
  services.keyValueStore.emitStorageEvents();

  secondTab.build.getState().updateSettings({ mode: 'golf' });

  expect(openTab().build.getState().settings).toMatchObject({
    targetBpm: 172,
    mode: 'golf',
  });
});

it("keeps both tabs' Golf settings", () => {
  firstTab.golf.getState().selectPreset('quick');
  services.keyValueStore.emitStorageEvents();

  secondTab.golf.getState().selectKind('putt');

  expect(openTab().golf.getState().settings).toMatchObject({
    preset: 'quick',
    kind: 'putt',
  });
});

it("keeps both tabs' Listen settings", () => {
  firstTab.player.settings.getState().changeSettings({ isClickOn: true });
  services.keyValueStore.emitStorageEvents();

  secondTab.player.settings.getState().changeSettings({ isLocked: false });

  expect(openTab().player.settings.getState()).toMatchObject({
    isClickOn: true,
    isLocked: false,
  });
});

it("keeps both tabs' step settings", () => {
  firstTab.steps.getState().changeSettings({ isFollowOn: true });
  services.keyValueStore.emitStorageEvents();

  secondTab.steps.getState().changeSettings({ isCadenceOn: true });

  expect(openTab().steps.getState()).toMatchObject({
    isFollowOn: true,
    isCadenceOn: true,
  });
});

it("keeps both tabs' export records", () => {
  const startExport = (tab, playlist) =>
    tab.streamingExport
      .getState()
      .startJob(playlist, { service: 'spotify', includesAllSongs: false });
  jest
    .spyOn(services.exportService, 'startJob')
    .mockReturnValue(new Promise(() => {}));
  startExport(firstTab, createPlaylist({ title: 'Long run' }));
  services.keyValueStore.emitStorageEvents();

  startExport(secondTab, createPlaylist({ title: 'Intervals' }));

  expect(openTab().streamingExport.getState().records).toHaveLength(2);
});

describe("another tab's edited draft", () => {
  beforeEach(() => {
    firstTab.draft
      .getState()
      .editPlaylist(createPlaylist({ title: 'Long run' }));
    services.keyValueStore.emitStorageEvents();
  });

  it('becomes the edited draft of this tab', () => {
    expect(selectEditedDraft(secondTab.draft.getState())).toMatchObject({
      title: 'Long run',
    });
  });

  it('is not written back', () => {
    expect(services.keyValueStore.writtenKeys).toEqual([]);
  });
});

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { drawItem } from '../../dev/drawItem';
import {
  createRandom,
  drawInteger,
  type Random,
} from '../../domain/math/createRandom';
import { setSegmentBpm } from '../../domain/ride/terrainBpm';
import type { RideSegment } from '../../model/segment';
import { createPlaylist, createTrack } from '../factories/playlist';
import {
  createRideRecord,
  createSwingMeasureRecord,
} from '../factories/records';
import type { TestServer } from '../server/testServer';
import { createBackup } from './createBackup';
import { EditLedger, listEditIds } from './EditLedger';
import { SimulatedDevice, type ProtocolVariant } from './SimulatedDevice';

const HALF_DAY_MS = 12 * 3600 * 1000;
const CLOCK_OFFSETS_MS = [-HALF_DAY_MS, 0, HALF_DAY_MS];
const MESSAGE_LOSS_RATE = 0.2;
const OPERATIONS_PER_AUDIT = 250;
/** More frequent, because the next edit of a duplicate hides it. */
const OPERATIONS_PER_DUPLICATE_AUDIT = 10;
/** Few playlists make conflicts frequent. */
const TARGET_PLAYLIST_COUNT = 4;
/** One round uploads, one deletes superseded copies, and one lets every device see the result. */
const CONVERGENCE_ROUND_COUNT = 3;

const OPERATIONS_PER_RESTORE = 120;
/** A restore loses the server's writes of this many operations. */
const OPERATIONS_SINCE_BACKUP = 80;
/** Nothing in the simulation changes a segment's type. */
const SEGMENTS: RideSegment[] = [0, 600].map(startS => ({
  startS,
  endS: startS + 600,
  type: 'descent',
  gradePct: -4,
  bpm: 100,
}));

interface SimulationOptions {
  applyVariant?: ProtocolVariant;
  hasRestores?: boolean;
}

type Operation = (device: SimulatedDevice) => unknown;

/** Three devices of one account, with random edits, network faults, restarts and restores. */
export class SyncSimulation {
  private readonly random: Random;
  private readonly devices: SimulatedDevice[];
  /** Never edits, so it shows what the server has. */
  private observer: SimulatedDevice;
  private readonly ledger = new EditLedger();
  private readonly undoByDevice = new Map<SimulatedDevice, () => void>();
  private divergenceCount = 0;
  private restoreBackup?: () => Promise<void>;
  private readonly erasedValueIds = new Set<string>();
  private readonly email = `${randomUUID()}@example.com`;

  constructor(
    private readonly testServer: TestServer,
    seed: number,
    private readonly options: SimulationOptions = {},
  ) {
    const { applyVariant } = options;
    this.random = createRandom(seed);
    this.devices = CLOCK_OFFSETS_MS.map(
      clockOffsetMs =>
        new SimulatedDevice(testServer, { clockOffsetMs, applyVariant }),
    );
    this.observer = new SimulatedDevice(testServer, { applyVariant });
  }

  async runOperations(operationCount: number) {
    for (const device of [...this.devices, this.observer]) {
      await device.signIn(this.email);
    }
    const operations = this.listWeightedOperations();
    for (let count = 1; count <= operationCount; count += 1) {
      const device = drawItem(this.random, this.devices);
      await drawItem(this.random, operations)(device);
      if (this.options.hasRestores) {
        await this.backUpOrRestore(count);
      }
      if (count % OPERATIONS_PER_DUPLICATE_AUDIT === 0) {
        await this.observer.syncReliably();
        this.ledger.auditDuplicates(this.observer.listPlaylists());
      }
      if (count % OPERATIONS_PER_AUDIT === 0 || count === operationCount) {
        await this.convergeAndAudit();
      }
    }
    return this.countViolations();
  }

  private async backUpOrRestore(operationCount: number) {
    const {
      testServer,
      options: { applyVariant },
    } = this;
    if (
      (operationCount + OPERATIONS_SINCE_BACKUP) % OPERATIONS_PER_RESTORE ===
      0
    ) {
      this.restoreBackup = await createBackup(testServer.database);
    } else if (operationCount % OPERATIONS_PER_RESTORE === 0) {
      await this.restoreBackup?.();
      // The previous observer would send back nearly everything, and hide the faults of the devices.
      this.observer = new SimulatedDevice(testServer, { applyVariant });
      await this.observer.signIn(this.email);
    }
  }

  private listWeightedOperations() {
    const { random } = this;
    const weightedOperations: [weight: number, Operation][] = [
      [20, device => this.editPlaylist(device)],
      [8, device => this.createOrDeletePlaylist(device)],
      [2, device => this.undoByDevice.get(device)?.()],
      [3, device => this.editSettings(device)],
      [2, device => this.editRide(device)],
      [3, device => this.createOrDeleteMeasure(device)],
      [
        24,
        ({ app }) => app.clock.advanceTimers(drawInteger(random, 0, 10_000)),
      ],
      [30, device => this.deliverMessages(device)],
      [2, ({ connection }) => connection.deliverLateRequests()],
      [6, device => device.setOnline(random() < 0.75)],
      [2, device => this.restartDevice(device)],
    ];
    return weightedOperations.flatMap(([weight, operation]) =>
      Array<Operation>(weight).fill(operation),
    );
  }

  private createEditTrack() {
    const title = `edit ${this.ledger.editIds.length}`;
    this.ledger.editIds.push(title);
    return createTrack({ title });
  }

  private editPlaylist(
    device: SimulatedDevice,
    candidates = device.listPlaylists(),
  ) {
    const target = drawItem(this.random, candidates);
    if (target) {
      const track = this.createEditTrack();
      device.app.shelf.getState().updatePlaylist(target.id, playlist => ({
        ...playlist,
        title: track.title,
        tracks: [...playlist.tracks, track],
      }));
    }
  }

  private createOrDeletePlaylist(device: SimulatedDevice) {
    const { savePlaylist, deletePlaylist } = device.app.shelf.getState();
    const playlists = device.listPlaylists();
    if (playlists.length < TARGET_PLAYLIST_COUNT) {
      savePlaylist(
        createPlaylist({
          mode: 'ride',
          segments: SEGMENTS,
          tracks: [this.createEditTrack()],
        }),
      );
      return;
    }
    const playlist = drawItem(this.random, playlists);
    const deletion = {
      id: playlist.id,
      discardedEditIds: listEditIds(playlist),
    };
    const undoDeletion = deletePlaylist(playlist.id);
    this.ledger.deletions.add(deletion);
    this.undoByDevice.set(device, () => {
      const knownIds = [playlist, ...device.listPlaylists()].map(
        ({ id }) => id,
      );
      undoDeletion?.();
      this.ledger.deletions.delete(deletion);
      // A late undo creates a playlist. An edit distinguishes it from the versions on other devices.
      this.editPlaylist(
        device,
        device.listPlaylists().filter(({ id }) => !knownIds.includes(id)),
      );
    });
  }

  private editSettings({ app }: SimulatedDevice) {
    const heightCm = drawInteger(this.random, 150, 200);
    app.profile
      .getState()
      .updateFields(
        drawItem(this.random, [
          { heightCm },
          { displayName: `Runner ${heightCm}` },
        ]),
      );
    app.runSettings.getState().updateFields({ heightCm });
  }

  private editRide({ app }: SimulatedDevice) {
    const { items, saveItem } = app.rides.getState();
    const ride =
      items[0] ??
      createRideRecord({
        segments: SEGMENTS,
        createdAt: app.clock.getTimestamp(),
      });
    const index = drawInteger(this.random, 0, SEGMENTS.length - 1);
    const bpm = drawInteger(this.random, 60, 120);
    saveItem({ ...ride, segments: setSegmentBpm(ride.segments, [index], bpm) });
  }

  private createOrDeleteMeasure({ app }: SimulatedDevice) {
    const { items, saveItem, deleteItem } = app.swingMeasures.getState();
    if (items.length > 0 && this.random() < 0.4) {
      const { id } = drawItem(this.random, items);
      this.ledger.deletions.add({ id, discardedEditIds: [id] });
      deleteItem(id);
    } else {
      const measure = createSwingMeasureRecord({
        createdAt: new Date(this.ledger.editIds.length).toISOString(),
      });
      this.ledger.editIds.push(measure.id);
      saveItem(measure);
    }
  }

  private async deliverMessages({ connection }: SimulatedDevice) {
    for (let count = drawInteger(this.random, 1, 12); count > 0; count -= 1) {
      const isLost = this.random() < MESSAGE_LOSS_RATE;
      await (isLost ? connection.failCall() : connection.deliverMessage());
    }
  }

  private restartDevice(device: SimulatedDevice) {
    this.undoByDevice.delete(device);
    device.restartApp();
  }

  private async convergeAndAudit() {
    this.undoByDevice.clear();
    for (let round = 0; round < CONVERGENCE_ROUND_COUNT; round += 1) {
      for (const device of this.devices) {
        await device.syncReliably();
        await device.connection.deliverLateRequests();
      }
    }
    await this.observer.syncReliably();
    const expectedState = this.observer.getVisibleState();
    this.divergenceCount += this.devices.filter(
      device => !isDeepStrictEqual(device.getVisibleState(), expectedState),
    ).length;
    await this.auditSegmentTypes();
    this.ledger.auditAccount(
      this.observer.listPlaylists(),
      expectedState.swingMeasures.map(({ id }) => id),
    );
  }

  private async auditSegmentTypes() {
    const rows = await this.testServer.database
      .selectFrom('playlists')
      .select(['id', 'content'])
      .where('userId', '=', this.observer.app.session.getState().user!.id)
      .execute();
    rows
      .filter(({ content }) =>
        content?.segments?.some(({ type }) => type !== 'descent'),
      )
      .forEach(({ id }) => this.erasedValueIds.add(id));
  }

  private countViolations() {
    const { ledger } = this;
    return {
      divergenceCount: this.divergenceCount,
      lostEditCount: ledger.lostEditIds.size,
      duplicateCount: ledger.duplicatedEditIds.size,
      erasedValueCount: this.erasedValueIds.size,
      resurrectionCount: ledger.resurrectedIds.size,
    };
  }
}

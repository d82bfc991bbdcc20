import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { getTempoPlan } from '../../domain/playlist/TempoTarget';
import {
  appendEstimate,
  EMPTY_RUN_LOG,
  hasSummary,
  type RunLog,
} from '../../domain/steps/RunLog';
import type { StepEstimate } from '../../domain/steps/StepReading';
import {
  getStepsPerBeat,
  isRunningPlaylist,
} from '../../domain/steps/stepTempo';
import { TempoFollower } from '../../domain/steps/TempoFollower';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { Unsubscribe } from '../../services/ListenerSet';
import type { ListenState } from '../player/ListenState';
import type { ListenStore } from '../player/listenStore';
import { selectIsActive } from '../player/PlaybackState';
import { StoredValue } from '../StoredValue';
import { persistRunLog } from './persistRunLog';
import {
  subscribeToSteps,
  type SensorProblem,
  type StepServices,
} from './subscribeToSteps';

const stepSettingsSchema = z.object({
  isFollowOn: z.boolean().default(false),
  /** Shows the live cadence while the music holds the target. */
  isCadenceOn: z.boolean().default(false),
});
type StepSettings = z.infer<typeof stepSettingsSchema>;

export interface RunSummary {
  log: RunLog;
  /** False for a workout, whose mean mixes several paces. */
  isSteady: boolean;
}

interface StepState extends StepSettings {
  /** Null while the sensor is off or has no reading yet. */
  estimate: StepEstimate | null;
  problem: SensorProblem | null;
  log: RunLog;
  /** The run that has just ended. */
  summary: RunSummary | null;
  changeSettings(changes: Partial<StepSettings>): void;
  retrySensor(): void;
  dismissSummary(): void;
}

export type StepStore = StoreApi<StepState>;

/** A workout prescribes its tempos, and another app's music cannot follow. */
export function selectCanFollow({ playlist, mode }: ListenState): boolean {
  return (
    playlist !== null &&
    mode === 'sequence' &&
    isRunningPlaylist(playlist) &&
    getTempoPlan(playlist).type === 'steady'
  );
}

/** Runs the accelerometer while `listen` plays a run, and makes its tempo follow the runner. */
export function createStepStore(
  services: StepServices & { keyValueStore: KeyValueStore },
  listen: ListenStore,
): StepStore {
  const storedSettings = new StoredValue(
    services.keyValueStore,
    'stepSettings',
    stepSettingsSchema,
  );
  let stopSensor: Unsubscribe | null = null;
  let follower: TempoFollower | null = null;

  const store = createStore<StepState>((set, get) => ({
    ...(storedSettings.readValue() ?? stepSettingsSchema.parse({})),
    estimate: null,
    problem: null,
    log: EMPTY_RUN_LOG,
    summary: null,

    changeSettings(changes) {
      set(changes);
      storedSettings.writeValueIfPossible(stepSettingsSchema.parse(get()));
      releaseTempo();
      get().retrySensor();
    },

    retrySensor() {
      set({ problem: null });
      updateSensor();
    },

    dismissSummary: () => set({ summary: null }),
  }));

  function isFollowing(): boolean {
    return store.getState().isFollowOn && selectCanFollow(listen.getState());
  }

  function isSensorNeeded(): boolean {
    const { isCadenceOn, problem } = store.getState();
    const { playlist } = listen.getState();
    const showsCadence =
      isCadenceOn && playlist !== null && isRunningPlaylist(playlist);
    return (
      problem === null &&
      selectIsActive(listen.getState()) &&
      (showsCadence || isFollowing())
    );
  }

  function updateSensor(): void {
    if (isSensorNeeded()) {
      stopSensor ??= subscribeToSteps(services, {
        onEstimate: handleEstimate,
        onProblem(problem) {
          store.setState({ problem });
          updateSensor();
        },
      });
    } else if (stopSensor) {
      stopSensor();
      stopSensor = null;
      store.setState({ estimate: null });
    }
  }

  function handleEstimate(estimate: StepEstimate): void {
    const { item, bpm, tempoOverrideBpm, setTempoOverride } = listen.getState();
    if (!item) {
      return;
    }
    const stepsPerBeat = getStepsPerBeat(item.targetBpm);
    store.setState(({ log }) => ({
      estimate,
      log: appendEstimate(log, estimate, bpm * stepsPerBeat),
    }));
    if (isFollowing()) {
      follower ??= new TempoFollower(item.targetBpm * stepsPerBeat);
      const tempoBpm = follower.addEstimate(estimate) / stepsPerBeat;
      if (tempoBpm !== tempoOverrideBpm) {
        setTempoOverride(tempoBpm);
      }
    }
  }

  /** Returns the music to its target once it no longer follows. */
  function releaseTempo(): void {
    if (follower && !isFollowing()) {
      follower = null;
      listen.getState().setTempoOverride(null);
    }
  }

  function finishRun(isSteady: boolean): void {
    const { log } = store.getState();
    store.setState({
      summary: hasSummary(log) ? { log, isSteady } : null,
      log: EMPTY_RUN_LOG,
      problem: null,
    });
  }

  listen.subscribe((state, previousState) => {
    updateSensor();
    if (previousState.playlist && previousState.item && !state.item) {
      finishRun(getTempoPlan(previousState.playlist).type === 'steady');
    } else if (state.playlist && !previousState.playlist) {
      // The runner has changed the playlist, and a summary would cover it.
      store.getState().dismissSummary();
    }
    releaseTempo();
  });
  storedSettings.subscribeToExternalChanges(settings => {
    store.setState(settings ?? stepSettingsSchema.parse({}));
    releaseTempo();
    updateSensor();
  });
  persistRunLog(services.keyValueStore, listen, store);
  return store;
}

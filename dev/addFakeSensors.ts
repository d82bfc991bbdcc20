import { getPresetSwing } from '../domain/golf/swingPresets';
import type { AppServices } from '../services/AppServices';
import { START_TONE } from '../stores/golf/captureTones';
import { createGolfStore } from '../stores/golf/golfStore';
import { createFakeSensors } from './golf/createFakeSensors';
import { simulatedRunner } from './steps/simulatedRunner';

const MAX_BACKSWING_VARIATION_S = 0.06;

/** Replaces the sensors in `services` with those of a runner, and of a golfer who swings near Tour tempo at each start tone. */
export function addFakeSensors(services: AppServices): AppServices {
  const sensors = createFakeSensors();
  const { audioPlayer, keyValueStore } = services;

  function startSwing(): void {
    const { kind } = createGolfStore(keyValueStore).getState().settings;
    const swing = getPresetSwing('tour', kind);
    const backswingS =
      swing.backswingS + Math.random() * MAX_BACKSWING_VARIATION_S;
    sensors.golfer.startSwing({ ...swing, backswingS }, START_TONE.timeS);
  }

  return {
    ...services,
    ...sensors,
    accelerometer: simulatedRunner,
    permissionService: {
      ...services.permissionService,
      requestPermission: async permission =>
        permission === 'camera' || permission === 'motion'
          ? 'granted'
          : services.permissionService.requestPermission(permission),
    },
    audioPlayer: {
      ...audioPlayer,
      scheduleTone(tone) {
        if (
          tone.frequencyHz === START_TONE.frequencyHz &&
          tone.durationS === START_TONE.durationS
        ) {
          startSwing();
        }
        return audioPlayer.scheduleTone(tone);
      },
    },
  };
}

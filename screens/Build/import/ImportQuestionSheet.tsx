import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { DividedList, ListRow } from '../../../components/ListRow';
import { MODE_ICONS } from '../../../components/modeOptions';
import { Sheet } from '../../../components/Sheet';
import { formatActivitySummary } from '../../../domain/format/activityText';
import type { Sport } from '../../../model/activity';
import type { ReadableFile } from '../../../model/readableFile';
import { DEFAULT_AVERAGE_SPEED_KMH } from '../../../model/ride';
import type { Navigation } from '../../../navigation/routes';
import { useStores } from '../../../stores/StoresContext';
import { Body } from '../../../theme/text';
import { AverageSpeedForm } from '../ride/AverageSpeedForm';
import { ModeButtons } from './ModeButtons';

const MODE_QUESTION_TITLES: Record<Sport, string> = {
  run: 'This looks like a run',
  ride: 'This looks like a ride',
  other: 'This isn’t a run or a ride',
  unknown: 'Is this a run or a ride?',
};

/** Asks what a file does not say. Each step renders the same Sheet, which thus stays open between them. */
export function ImportQuestionSheet(): ReactElement | null {
  const stores = useStores();
  const { step, selectActivity, applyActivity, resetImport } = useStore(
    stores.activityImport,
  );
  const units = useStore(stores.profile, state => state.value.units);
  const navigation = useNavigation<Navigation>();
  const [draftSpeedKmh, setDraftSpeedKmh] = useState(DEFAULT_AVERAGE_SPEED_KMH);

  function openWorkout(file: ReadableFile): void {
    const { openEmptyWorkout, importFile } = stores.workoutEditor.getState();
    resetImport();
    openEmptyWorkout(
      stores.build.getState().settings.mode === 'ride' ? 'ride' : 'run',
    );
    importFile(file);
    navigation.navigate('Workout');
  }

  switch (step.name) {
    case 'chooseActivity':
      return (
        <Sheet title="Which activity?" onClose={resetImport}>
          <DividedList>
            {step.activities.map((activity, index) => (
              <ListRow
                key={index}
                icon={
                  activity.sport === 'run' || activity.sport === 'ride'
                    ? MODE_ICONS[activity.sport]
                    : 'map-marker-path'
                }
                label={activity.name}
                detail={formatActivitySummary(activity, units)}
                onPress={() => selectActivity(activity, step.mode)}
              />
            ))}
          </DividedList>
        </Sheet>
      );
    case 'chooseMode':
      return (
        <Sheet
          title={MODE_QUESTION_TITLES[step.activity.sport]}
          onClose={resetImport}
        >
          <Body $color="textSecondary">
            {step.activity.name} · {formatActivitySummary(step.activity, units)}
          </Body>
          <ModeButtons
            sport={step.activity.sport}
            onSelect={mode => applyActivity(step.activity, mode)}
          />
        </Sheet>
      );
    case 'confirmWorkout':
      return (
        <Sheet title="This is a planned workout" onClose={resetImport}>
          <Body $color="textSecondary">{step.file.name}</Body>
          <Button
            variant="primary"
            icon="square-wave"
            label="Open workout"
            onPress={() => openWorkout(step.file)}
          />
        </Sheet>
      );
    case 'chooseSpeed':
      return (
        <Sheet title="How fast will you ride?" onClose={resetImport}>
          <AverageSpeedForm
            distanceM={step.activity.distanceM ?? 0}
            speedKmh={draftSpeedKmh}
            units={units}
            onChange={setDraftSpeedKmh}
            onSubmit={speedKmh =>
              applyActivity(step.activity, 'ride', speedKmh)
            }
          />
        </Sheet>
      );
    default:
      return null;
  }
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { DividedList, ListRow } from '../../../components/ListRow';
import { MODE_ICONS, MODE_LABELS } from '../../../components/modeOptions';
import { Sheet } from '../../../components/Sheet';
import { formatActivitySummary } from '../../../domain/format/activityText';
import { getOtherMode } from '../../../stores/activityImportStore';
import { useStores } from '../../../stores/StoresContext';
import { Body } from '../../../theme/text';
import { AverageSpeedForm } from '../ride/AverageSpeedForm';

/** Asks what a file does not say. Each step renders the same Sheet, which thus stays open between them. */
export function ImportQuestionSheet(): ReactElement | null {
  const stores = useStores();
  const { step, selectActivity, applyActivity, resetImport } = useStore(
    stores.activityImport,
  );
  const units = useStore(stores.profile, state => state.value.units);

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
    case 'chooseMode': {
      const { activity, mode } = step;
      const fileMode = getOtherMode(mode);
      return (
        <Sheet title={`This looks like a ${fileMode}`} onClose={resetImport}>
          <Body $color="textSecondary">
            {activity.name} · {formatActivitySummary(activity, units)}
          </Body>
          <Button
            variant="primary"
            icon={MODE_ICONS[fileMode]}
            label={`Open in ${MODE_LABELS[fileMode]}`}
            onPress={() => applyActivity(activity, fileMode)}
          />
          <Button
            label={`Use it as a ${mode}`}
            onPress={() => applyActivity(activity, mode)}
          />
        </Sheet>
      );
    }
    case 'chooseSpeed':
      return (
        <Sheet title="How fast will you ride?" onClose={resetImport}>
          <AverageSpeedForm
            distanceM={step.activity.distanceM ?? 0}
            units={units}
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

import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { useStores } from '../../../stores/StoresContext';
import { Card } from '../../../theme/layout';
import { Caption } from '../../../theme/text';
import { ImportStatus } from '../import/ImportStatus';

const EXPORT_STEPS = [
  {
    source: 'Garmin Connect',
    step: 'open the ride on the web, then the gear and Export File.',
  },
  {
    source: 'Strava',
    step: 'open the ride on the web, then the three dots and Export GPX.',
  },
  {
    source: 'Wahoo, Komoot and others',
    step: 'share or download it as .fit, .gpx, .tcx or .zip.',
  },
];

export function RideEmptyState(): ReactElement {
  const { activityImport, build } = useStores();
  const { startImport } = activityImport.getState();
  return (
    <ScrollPanel
      footer={
        <>
          <ImportStatus />
          <ButtonRow>
            <Button
              grow
              icon="square-wave"
              label="Plan a workout"
              onPress={() =>
                build.getState().updateSettings({ rideKind: 'workout' })
              }
            />
            <Button
              grow
              variant="primary"
              icon="tray-arrow-down"
              label="Import ride"
              onPress={() => startImport('ride')}
            />
          </ButtonRow>
        </>
      }
    >
      <EmptyState
        illustration="image-filter-hdr-outline"
        title="Music that follows the hills"
        message="Import a ride or a route. Climbs, flats and descents each get a tempo."
      >
        <Card $gap="md">
          {EXPORT_STEPS.map(({ source, step }) => (
            <Caption key={source}>
              <Caption $color="textPrimary" $weight="semiBold">
                {source}:
              </Caption>{' '}
              {step}
            </Caption>
          ))}
        </Card>
      </EmptyState>
    </ScrollPanel>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { DARK_COLORS } from '../../theme/colors';
import { SyncNotice } from './SyncNotice';

const DRAWING = { width: 208, height: 120, shelfY: 114 };
const SPINE_HEIGHTS = [56, 82, 108, 82];
const ACCENT_SPINE_INDEX = 2;

export function EmptyShelf(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { session, shelf, sync } = useStores();
  const isGuest = useStore(session, state => state.user === null);
  const unsupportedCount = useStore(shelf, state => state.unsupportedCount);
  const { status, lastSuccessAt, errorMessage, syncNow } = useStore(sync);

  // Until a sync succeeds, the account may have playlists that this device has not fetched.
  const isAwaitingSync =
    lastSuccessAt === null && (status === 'syncing' || status === 'failed');
  if (isAwaitingSync) {
    return errorMessage === null ? (
      <SkeletonRows label="Loading playlists" />
    ) : (
      <EmptyState
        illustration="cloud-off-outline"
        title="Couldn't load your playlists"
        message={errorMessage}
      >
        <Button
          variant="primary"
          label="Try again"
          isLoading={status === 'syncing'}
          onPress={syncNow}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <SyncNotice />
      <EmptyState
        illustration={<ShelfDrawing />}
        title={unsupportedCount > 0 ? 'No other playlists' : 'No playlists yet'}
        message="Pick a tempo, a run, a swing or a ride, and save the music that fits."
      >
        <Button
          variant="primary"
          label="Build"
          onPress={() => navigation.navigate('Tabs', { screen: 'Build' })}
        />
        {isGuest && (
          <TextButton
            label="Sign in to see your playlists"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </EmptyState>
    </>
  );
}

function ShelfDrawing(): ReactElement {
  const { colors } = useTheme();
  const { width, height, shelfY } = DRAWING;
  return (
    <Svg aria-hidden width={width} height={height}>
      {SPINE_HEIGHTS.map((spineHeight, index) => (
        <Rect
          key={index}
          x={17 + index * 35}
          y={shelfY - 4 - spineHeight}
          width={28}
          height={spineHeight}
          rx={6}
          fill={
            index === ACCENT_SPINE_INDEX ? colors.accent : colors.surfaceRaised
          }
        />
      ))}
      <Circle
        cx={176}
        cy={shelfY - 24}
        r={12.5}
        fill="none"
        stroke={DARK_COLORS.highlight}
        strokeWidth={15}
      />
      <Rect
        y={shelfY}
        width={width}
        height={5}
        rx={2.5}
        fill={colors.outline}
      />
    </Svg>
  );
}

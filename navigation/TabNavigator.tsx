import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { MiniPlayer } from '../components/player/MiniPlayer';
import { BpmScreen } from '../screens/Bpm/BpmScreen';
import { BuildScreen } from '../screens/Build/BuildScreen';
import { useReceivedFiles } from '../screens/Build/import/useReceivedFiles';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ShelfScreen } from '../screens/Shelf/ShelfScreen';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  useReceivedFiles();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Build"
        component={BuildScreen}
        options={{ title: 'Build' }}
      />
      <Tab.Screen
        name="Shelf"
        getComponent={() => ShelfScreen}
        options={{ title: 'Shelf' }}
      />
      <Tab.Screen
        name="Bpm"
        getComponent={() => BpmScreen}
        options={{ title: 'BPM' }}
      />
      <Tab.Screen
        name="Profile"
        getComponent={() => ProfileScreen}
        options={{ title: 'Profile' }}
      />
    </Tab.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <MiniPlayer onOpen={() => props.navigation.navigate('Listen')} />
      <TabBar {...props} />
    </>
  );
}

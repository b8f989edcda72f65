import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/primitives/Icon';
import { Text } from '../components/primitives/Text';
import { useRaisedToast } from '../hooks/feedback/useRaisedToast';
import { BoardListScreen } from '../screens/boards/BoardListScreen';
import { HomeScreen } from '../screens/calendar/HomeScreen';
import { ScheduleScreen } from '../screens/calendar/ScheduleScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import type { IconName } from '../styles/icons';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 56;

function createTabOptions(label: string, focusedIcon: IconName, idleIcon: IconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: `${label} tab`,
    tabBarLabel: ({ focused }) => (
      <Text variant="captionStrong" color={focused ? 'accent' : 'onSurfaceVariant'} allowFontScaling={false}>
        {label}
      </Text>
    ),
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : idleIcon} size={26} color={focused ? 'accent' : 'onSurfaceVariant'} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  useRaisedToast();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Home', 'home-variant', 'home-variant-outline')}
      />
      <Tab.Screen
        name="Boards"
        component={BoardListScreen}
        options={createTabOptions('Boards', 'view-column', 'view-column-outline')}
      />
      <Tab.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={createTabOptions('Schedule', 'calendar-text', 'calendar-text-outline')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions('Profile', 'account-circle', 'account-circle-outline')}
      />
    </Tab.Navigator>
  );
}

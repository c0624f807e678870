import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {JobsScreen} from '../../features/jobs';
import {LogbookScreen} from '../../features/logbook';
import {ProfileScreen} from '../../features/profile';
import {Icon, type IconName} from '../../shared/components';
import type {HomeTabs} from '../../shared/navigation/routes';
import {lettering, palette} from '../../theme';

const Tabs = createBottomTabNavigator<HomeTabs>();

const ICON_ROOM = 44;

const icons = (
  active: IconName,
  inactive: IconName,
): BottomTabNavigationOptions => ({
  tabBarIcon: ({focused, color}) => (
    <Icon name={focused ? active : inactive} size={24} color={color} />
  ),
});

export function HomeTabBar() {
  const {fontScale} = useWindowDimensions();
  const height =
    ICON_ROOM +
    lettering.label.lineHeight * fontScale +
    useSafeAreaInsets().bottom;
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.brand,
        tabBarInactiveTintColor: palette.inkSoft,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: lettering.label,
        tabBarStyle: {height, borderTopColor: palette.rule},
      }}>
      <Tabs.Screen
        name="Jobs"
        getComponent={() => JobsScreen}
        options={icons('briefcase', 'briefcase-outline')}
      />
      <Tabs.Screen
        name="Logbook"
        getComponent={() => LogbookScreen}
        options={icons('book', 'book-outline')}
      />
      <Tabs.Screen
        name="Profile"
        getComponent={() => ProfileScreen}
        options={icons('person', 'person-outline')}
      />
    </Tabs.Navigator>
  );
}

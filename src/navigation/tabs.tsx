import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CatalogueScreen } from '@/features/catalogue/CatalogueScreen';
import { DashboardScreen } from '@/features/dashboard/DashboardScreen';
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { useIsStudent } from './role-hooks';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: DashboardScreen, if: useIsStudent },
    Courses: CatalogueScreen,
    Profile: ProfileScreen,
  },
});

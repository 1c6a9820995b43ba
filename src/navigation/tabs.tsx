import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CatalogueScreen } from '@/features/catalogue/CatalogueScreen';
import { DashboardScreen } from '@/features/dashboard/DashboardScreen';
import { PortfolioScreen } from '@/features/portfolio/PortfolioScreen';
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { ProjectsScreen } from '@/features/projects/ProjectsScreen';
import { useIsStaff, useIsStudent } from '@/hooks/use-role';
import { ConsoleScreen } from './ConsoleScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: DashboardScreen, if: useIsStudent },
    Console: { screen: ConsoleScreen, if: useIsStaff },
    Courses: CatalogueScreen,
    Projects: { screen: ProjectsScreen, if: useIsStudent },
    Portfolio: { screen: PortfolioScreen, if: useIsStudent },
    Profile: ProfileScreen,
  },
});

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsSignedIn, useIsStaff, useIsStudent, useIsVisitor } from './role-hooks';
import { publicScreens, visitorScreens } from './screens/account';
import { downloadScreens } from './screens/downloads';
import { learningScreens } from './screens/learning';
import { portfolioScreens } from './screens/portfolio';
import { profileScreens } from './screens/profile';
import { projectScreens, workScreens } from './screens/projects';
import { rosterScreens } from './screens/roster';
import { scheduleScreens } from './screens/schedule';
import { searchScreens } from './screens/search';
import { staffScreens } from './screens/staff';
import { Tabs } from './tabs';

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, orientation: 'portrait_up' },
  groups: {
    Visitor: { if: useIsVisitor, screens: visitorScreens },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs,
        ...learningScreens,
        ...downloadScreens,
        ...portfolioScreens,
        ...profileScreens,
        ...workScreens,
      },
    },
    Student: {
      if: useIsStudent,
      screens: { ...projectScreens, ...scheduleScreens, ...searchScreens },
    },
    Staff: { if: useIsStaff, screens: { ...staffScreens, ...rosterScreens } },
    Public: { screens: publicScreens },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation()` from the parameters that each screen declares in its props.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}

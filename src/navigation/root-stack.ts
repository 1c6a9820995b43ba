import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsSignedIn, useIsVisitor } from './role-hooks';
import { publicScreens, visitorScreens } from './screens/account';
import { downloadScreens } from './screens/downloads';
import { learningScreens } from './screens/learning';
import { Tabs } from './tabs';

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, orientation: 'portrait_up' },
  groups: {
    Visitor: { if: useIsVisitor, screens: visitorScreens },
    SignedIn: { if: useIsSignedIn, screens: { Tabs, ...learningScreens, ...downloadScreens } },
    Public: { screens: publicScreens },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation()` from the parameters that each screen declares in its props.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}

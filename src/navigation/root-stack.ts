import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsSignedIn, useIsStaff, useIsStudent, useIsVisitor } from '@/hooks/use-role';
import { publicScreens } from './screens/public';
import { signedInScreens } from './screens/signed-in';
import { staffScreens } from './screens/staff';
import { studentScreens } from './screens/student';
import { visitorScreens } from './screens/visitor';

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, orientation: 'portrait_up' },
  groups: {
    Visitor: { if: useIsVisitor, screens: visitorScreens },
    SignedIn: { if: useIsSignedIn, screens: signedInScreens },
    Student: { if: useIsStudent, screens: studentScreens },
    Staff: { if: useIsStaff, screens: staffScreens },
    Public: { screens: publicScreens },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation()` from the parameters that each screen declares in its props.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}

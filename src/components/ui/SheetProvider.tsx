import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Counts a sheet as open until the returned function is called. */
export const RegisterSheetContext = createContext<(() => () => void) | undefined>(undefined);

interface SheetProviderProps {
  onSheetOpen(): void;
  children: ReactNode;
}

/** Renders sheets above `children`. */
export function SheetProvider({ onSheetOpen, children }: SheetProviderProps): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const registerSheet = useCallback(() => {
    onSheetOpen();
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [onSheetOpen]);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <View
          collapsable={false}
          // Android has no modal views, so TalkBack would otherwise reach what a sheet covers.
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}

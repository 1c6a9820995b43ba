import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useSession } from '@/session/session-context';
import { SHADOWS } from '@/theme/shadows';
import { FLOATING_BAR_HEIGHT } from '../ui/FloatingBar';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const TOAST_DURATION_MS = 5000;
const HEADER_HEIGHT = 62;

export function ToastHost(): ReactElement | null {
  const { toast, hideToast } = useStore(useSession().toastStore);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, action, placement } = toast;
  const isAtTop = placement === 'top';
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      style={{
        position: 'absolute',
        left: insets.left + 20,
        right: insets.right + 20,
        ...(isAtTop
          ? { top: insets.top + HEADER_HEIGHT }
          : { bottom: insets.bottom + FLOATING_BAR_HEIGHT + 20 }),
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View
        role="status"
        className="min-h-12 flex-row items-center gap-3 rounded-input bg-foreground px-4"
        style={SHADOWS.floating}
      >
        <Text variant="control" color="background" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="primary-subtle"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

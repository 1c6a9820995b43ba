import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  memo,
  use,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FullHeightSheetView } from './FullHeightSheetView';
import { IsSheetClosingContext } from './sheet-closing-context';
import { RegisterSheetContext } from './SheetProvider';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useBackButton } from './use-back-button';

const CLOSE_DURATION_MS = 200;
const FULL_HEIGHT_PROPS = {
  snapPoints: ['100%'],
  enableDynamicSizing: false,
  enableContentPanningGesture: false,
};

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Names the sheet for screen readers, and is its heading unless `isTitleHidden`. */
  title: string;
  isTitleHidden?: boolean;
  /** For children that scroll by themselves, such as a virtualised list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-sheet bg-card" />;
}

function Handle(): ReactElement {
  return (
    <View className="my-3 h-[5px] w-10 self-center rounded-full bg-muted-foreground opacity-30" />
  );
}

/** Keeps the last open content during the closing animation, when its data may already be deleted. */
const RetainedContent = memo(
  function RetainedContent({ children }: Pick<SheetProps, 'isOpen' | 'children'>): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

function SheetPanel({
  isOpen,
  onClose,
  title,
  isTitleHidden,
  isFullHeight,
  children,
}: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const ContentView = isFullHeight ? FullHeightSheetView : SheetScrollView;

  useBackButton(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-modal
      // A native View ignores `aria-modal`.
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + 12}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={isOpen ? onClose : undefined}
        {...(isFullHeight && FULL_HEIGHT_PROPS)}
      >
        <ContentView>
          <IsSheetClosingContext value={!isOpen}>
            <RetainedContent isOpen={isOpen}>
              {!isTitleHidden && (
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              )}
              {children}
            </RetainedContent>
          </IsSheetClosingContext>
        </ContentView>
      </BottomSheet>
      <DoubleTapGuard key={String(isOpen)} />
    </View>
  );
}

/** A modal bottom sheet, sized to its content. Its children mount when it opens. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const screenNavigation = use(NavigationContext);
  const registerSheet = use(RegisterSheetContext);
  // PortalHost renders the sheets as an array, and one can close while the next opens.
  const sheetId = useId();
  const [isMounted, setIsMounted] = useState(isOpen);
  // A closing BottomSheet ignores `expand`, so each opening mounts a new one.
  const [openingCount, setOpeningCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) setWasOpen(isOpen);
  if (isOpen && !wasOpen) {
    setIsMounted(true);
    setOpeningCount(openingCount + 1);
  }

  useEffect(() => {
    if (!isMounted) return undefined;
    Keyboard.dismiss();
    const timer = isOpen ? undefined : setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  useEffect(() => (isOpen ? registerSheet?.() : undefined), [isOpen, registerSheet]);

  // A link or a reminder can open another screen, which the sheet would otherwise cover.
  useEffect(
    () => (isOpen ? screenNavigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, onClose, screenNavigation],
  );

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetPanel key={`${sheetId}/${openingCount}`} {...props} />
    </Portal>
  );
}

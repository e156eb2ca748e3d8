import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { Backdrop, OVERLAY_TIMING } from './Backdrop';
import { Overlay } from './Overlay';
import { SheetContext } from './SheetContext';
import { useKeyboardHeight } from './useKeyboardHeight';

const HANDLE_HEIGHT = 24;
const SLIDE_TIMING = { ...OVERLAY_TIMING, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose(): void;
  /** Keeps the height constant while the content changes, as in a filtered list. */
  isFullHeight?: boolean;
}

function SheetHandleBar(): ReactNode {
  const { colors } = useTheme();
  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.line }]} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

/**
 * A bottom sheet that is open while it is mounted. `children` render a SheetLayout.
 *
 * Props reach `children` through a portal, one render late. Keep the state of a text input in a
 * component inside the sheet, or its caret jumps.
 */
export function Sheet({
  title,
  onClose,
  isFullHeight,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const [closeRequest, setCloseRequest] = useState<{ action?(): void } | null>(null);
  const isClosing = closeRequest !== null;
  const controls = useMemo(
    () => ({
      title,
      closeSheet: () => setCloseRequest(request => request ?? {}),
      closeSheetThen: (action: () => void) => setCloseRequest({ action }),
    }),
    [title],
  );
  const finishClosing = useEffectEvent(() => {
    onClose();
    closeRequest?.action?.();
  });

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
    // BottomSheet ignores forceClose before its first layout, so its own onClose may never fire.
    const timer = setTimeout(finishClosing, SLIDE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = frame.height - insets.top - SPACING.xl - HANDLE_HEIGHT;
  const contentStyle = {
    maxHeight,
    height: isFullHeight ? maxHeight : undefined,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + SPACING.lg,
  };

  return (
    <Overlay title={title} onRequestClose={controls.closeSheet}>
      <Backdrop onPress={controls.closeSheet} isFadingOut={isClosing} />
      <BottomSheet
        ref={sheetRef}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        animationConfigs={SLIDE_TIMING}
        handleComponent={SheetHandleBar}
        backgroundComponent={SheetBackground}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={controls.closeSheet}
      >
        <BottomSheetView>
          <View testID="sheet-content" style={[contentStyle, isClosing && styles.closing]}>
            <SheetContext value={controls}>{children}</SheetContext>
          </View>
        </BottomSheetView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 4, borderRadius: 2 },
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  closing: { pointerEvents: 'none' },
});

import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useOverlayRegistration } from './OverlayContext';

interface OverlayProps {
  title: string;
  /** Called for Android's Back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
}

/** A modal layer above the navigator. React Native's Modal is not used because it covers toasts. */
export function Overlay({
  title,
  onRequestClose,
  children,
}: PropsWithChildren<OverlayProps>): ReactNode {
  const { isTopmost } = useOverlayRegistration();
  const requestClose = useEffectEvent(onRequestClose);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') {
      return undefined;
    }
    // BackHandler calls the most recent listener first, so the topmost overlay closes.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={title}
        aria-modal={isTopmost}
        accessibilityViewIsModal={isTopmost}
        collapsable={false}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onRequestClose}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center' },
});

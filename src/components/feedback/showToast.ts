import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'info' | 'error';

const VISIBILITY_MS: Record<ToastKind, number> = { success: 2000, info: 4000, error: 6000 };

export function showToast(kind: ToastKind, message: string): void {
  Toast.show({ type: kind, text1: message, visibilityTime: VISIBILITY_MS[kind] });
  AccessibilityInfo.announceForAccessibility(message);
}

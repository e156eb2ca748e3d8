import mapValues from 'lodash-es/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ColorRole } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../layout/Flex';
import type { ToastKind } from './showToast';

interface ToastAppearance {
  icon: IconName;
  color: ColorRole;
}

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const APPEARANCES: Record<ToastKind, ToastAppearance> = {
  success: { icon: 'check-circle', color: 'positive' },
  info: { icon: 'information', color: 'primary' },
  error: { icon: 'alert-circle', color: 'negative' },
};

function ToastCard({ icon, color, message }: ToastAppearance & { message?: string }): ReactNode {
  const { colors } = useTheme();
  const cardStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    boxShadow: `0 6px 20px ${colors.strongShadow}`,
  };
  return (
    <Row role="alert" gap="md" style={[styles.card, cardStyle]}>
      <View style={[styles.statusEdge, { backgroundColor: colors[color] }]} />
      <Icon name={icon} color={color} />
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG = mapValues(
  APPEARANCES,
  appearance =>
    ({ text1, isVisible }: ToastConfigParams<unknown>): ReactNode =>
      isVisible && <ToastCard {...appearance} message={text1} />,
);

/** Must be the last child of the root view, so that toasts appear above sheets and dialogs. */
export function ToastHost(): ReactNode {
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={insets.top + SPACING.md}
        swipeable={false}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast covers the header, whose buttons must stay pressable.
  host: { pointerEvents: 'none' },
  card: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  statusEdge: { alignSelf: 'stretch', width: 5 },
  message: { flex: 1, paddingVertical: SPACING.lg, paddingRight: SPACING.md },
});

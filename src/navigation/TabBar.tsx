import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SpringPressable } from '../components/animations/SpringPressable';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { useIsLargeText } from '../components/layout/useIsLargeText';
import { CONTROL_HEIGHT, RADII, SPACING } from '../constants/layout';
import { useTheme } from '../store/ThemeContext';
import { useTranslation } from '../store/TranslationContext';
import type { TabParamList } from '../types/navigation';

const MIN_WIDTH_WITH_LABELS = 240;

/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  calculate: 'calculator-variant',
  search: 'magnify',
  list: 'format-list-numbered',
  settings: 'cog-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const { strings } = useTranslation();
  const hasRoomForLabels = !useIsLargeText(MIN_WIDTH_WITH_LABELS);
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = strings.common.tabs[name];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <SpringPressable
            key={route.key}
            testID={`tab-${name}`}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && { backgroundColor: colors.primaryTint }]}
            >
              <Icon name={TAB_ICONS[name]} color={color} />
            </View>
            {hasRoomForLabels && (
              <AppText variant={isSelected ? 'smallStrong' : 'small'} color={color}>
                {label}
              </AppText>
            )}
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  indicator: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
});

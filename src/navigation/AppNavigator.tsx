import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { OverlayProvider } from '../components/modals/OverlayContext';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ListCheckScreen } from '../screens/list/ListCheckScreen';
import { SchoolScreen } from '../screens/school/SchoolScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { SourcesScreen } from '../screens/settings/SourcesScreen';
import { TagsScreen } from '../screens/settings/TagsScreen';
import { useTheme } from '../store/ThemeContext';
import type { StackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function AppNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="tabs" component={TabNavigator} />
          <Stack.Screen
            name="school"
            component={SchoolScreen}
            getId={({ params }) => params.schoolId}
          />
          <Stack.Screen name="compare" component={CompareScreen} />
          <Stack.Screen name="listCheck" component={ListCheckScreen} />
          <Stack.Screen name="tags" component={TagsScreen} />
          <Stack.Screen name="sources" component={SourcesScreen} />
          <Stack.Screen name="licenses" component={LicensesScreen} />
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}

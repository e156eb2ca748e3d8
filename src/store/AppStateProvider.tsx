import type { PropsWithChildren, ReactNode } from 'react';
import { ChoicesProvider } from './ChoicesContext';
import { PlanProvider } from './PlanContext';
import { ScreenResetProvider } from './ScreenResetContext';
import { ThemeProvider } from './ThemeContext';
import { TranslationProvider } from './TranslationContext';
import { useStoredValue } from './useStoredValue';

/** Renders nothing until the documents are loaded, so that the first frame has the right theme. */
export function AppStateProvider({ children }: PropsWithChildren): ReactNode {
  if (!useStoredValue('isLoaded')) {
    return null;
  }
  return (
    <ThemeProvider>
      <TranslationProvider>
        <PlanProvider>
          <ChoicesProvider>
            <ScreenResetProvider>{children}</ScreenResetProvider>
          </ChoicesProvider>
        </PlanProvider>
      </TranslationProvider>
    </ThemeProvider>
  );
}

import { useMemo, useReducer, type PropsWithChildren, type ReactNode } from 'react';
import { createRequiredContext } from './createRequiredContext';

interface ScreenReset {
  /** The React key of the tab screens. */
  resetCount: number;
  /** Remounts the tab screens, which discards their forms, filters and pending Undo. */
  resetScreens(): void;
}

const [ScreenResetContext, useScreenReset] =
  createRequiredContext<ScreenReset>('ScreenResetContext');
export { useScreenReset };

export function ScreenResetProvider({ children }: PropsWithChildren): ReactNode {
  const [resetCount, resetScreens] = useReducer((count: number) => count + 1, 0);
  const screenReset = useMemo(() => ({ resetCount, resetScreens }), [resetCount]);
  return <ScreenResetContext value={screenReset}>{children}</ScreenResetContext>;
}

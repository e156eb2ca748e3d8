import type { ReactNode } from 'react';
import { AppText } from './AppText';

/** Secondary text. Renders nothing when `children` is undefined or empty. */
export function Hint({ children }: { children: string | undefined }): ReactNode {
  return children ? (
    <AppText variant="caption" color="muted">
      {children}
    </AppText>
  ) : null;
}

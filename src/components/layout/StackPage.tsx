import type { PropsWithChildren, ReactNode } from 'react';
import { StaggeredEntrance } from '../animations/StaggeredEntrance';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';
import { StackHeader } from './StackHeader';

/** A scrolling screen above the tabs, with a title and a back button. */
export function StackPage({
  title,
  footer,
  children,
}: PropsWithChildren<{ title: string; footer?: ReactNode }>): ReactNode {
  return (
    <Screen footer={footer}>
      <StackHeader title={title} />
      <ScreenScrollView tabIndex={0}>
        <StaggeredEntrance index={0}>{children}</StaggeredEntrance>
      </ScreenScrollView>
    </Screen>
  );
}

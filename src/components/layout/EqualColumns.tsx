import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Column, Row } from './Flex';
import { useIsLargeText } from './useIsLargeText';

/** Lays its children out at equal widths, or stacks them when the text is large. */
export function EqualColumns({ children }: PropsWithChildren): ReactNode {
  return useIsLargeText() ? (
    <Column>{children}</Column>
  ) : (
    <Row gap="md" alignTop>
      {Children.map(children, child => child && <Column fill>{child}</Column>)}
    </Row>
  );
}

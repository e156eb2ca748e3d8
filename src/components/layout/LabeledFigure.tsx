import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Column, Row } from './Flex';
import { useIsLargeText } from './useIsLargeText';

/** Fills a row with `children`, and puts `figure` beside them, or below them when the text is large. */
export function LabeledFigure({
  figure,
  children,
}: PropsWithChildren<{ figure?: string }>): ReactNode {
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  return (
    <Container fill>
      <Column fill={!isLargeText} gap="none">
        {children}
      </Column>
      {figure !== undefined && (
        <AppText variant="cardTitle" tabular>
          {figure}
        </AppText>
      )}
    </Container>
  );
}

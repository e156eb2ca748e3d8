import type { ReactNode } from 'react';
import { Column, Row } from '../layout/Flex';
import { AppText } from './AppText';
import { NumberBadge } from './NumberBadge';

export function NumberedSteps({ steps }: { steps: string[] }): ReactNode {
  return (
    <Column gap="md">
      {steps.map((step, index) => (
        <Row key={step} gap="md" alignTop>
          <NumberBadge value={index + 1} />
          <AppText fill>{step}</AppText>
        </Row>
      ))}
    </Column>
  );
}

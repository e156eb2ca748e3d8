import type { ReactNode } from 'react';
import { NumberBadge } from '../../../components/common/NumberBadge';
import { Column, Row } from '../../../components/layout/Flex';
import { SchoolName } from './SchoolName';
import type { Choice } from '../../../domain/list/choices';

export function ChoiceLine({ choice }: { choice: Choice }): ReactNode {
  return (
    <Row alignTop>
      <NumberBadge value={choice.entry.position} />
      <Column fill>
        <SchoolName school={choice.identity} variant="captionStrong" />
      </Column>
    </Row>
  );
}

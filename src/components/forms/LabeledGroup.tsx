import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Column } from '../layout/Flex';

export function LabeledGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Column>
      <AppText variant="captionStrong">{label}</AppText>
      {children}
    </Column>
  );
}

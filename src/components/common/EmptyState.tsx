import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Column } from '../layout/Flex';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ illustration, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <Illustration name={illustration} />
      <Column gap="xs">
        <AppText variant="cardTitle" align="center">
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText color="muted" align="center">
            {hint}
          </AppText>
        )}
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: SPACING.xl, paddingHorizontal: SPACING.lg },
  action: { minWidth: 180, maxWidth: '100%' },
});

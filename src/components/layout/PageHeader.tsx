import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Hint } from '../common/Hint';
import { Column, Row } from './Flex';

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  subtitle,
  actions,
  children,
}: PropsWithChildren<PageHeaderProps>): ReactNode {
  return (
    <Row alignTop style={styles.header}>
      <Column fill gap="xxs" style={styles.titles}>
        <AppText variant="pageTitle" role="heading">
          {title}
        </AppText>
        <Hint>{subtitle}</Hint>
        {children}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg },
  titles: { paddingTop: SPACING.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Row } from './Flex';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <Row wrap spaceBetween style={styles.header}>
      <AppText variant="section" role="heading" shrink>
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', marginBottom: -SPACING.sm },
});

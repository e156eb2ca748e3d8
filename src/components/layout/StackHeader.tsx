import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useTranslation } from '../../store/TranslationContext';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from './Flex';

export function StackHeader({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  const { strings } = useTranslation();
  return (
    <Row gap="none" style={styles.header}>
      <IconButton
        icon="arrow-left"
        color="text"
        label={strings.common.back}
        onPress={() => navigation.goBack()}
      />
      <AppText variant="section" color="primary" align="center" role="heading" style={styles.title}>
        {title}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.sm },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
});

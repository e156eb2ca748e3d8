import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTranslation } from '../../store/TranslationContext';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { FormScrollView } from '../forms/FormScrollView';
import { Column, Row } from '../layout/Flex';
import { useIsLargeText } from '../layout/useIsLargeText';
import { useSheet } from './SheetContext';

interface SheetLayoutProps {
  /** Stays in view below the body. */
  footer?: ReactNode;
  /** Set when `children` include their own scrolling list. */
  hasOwnScrolling?: boolean;
}

export function SheetLayout({
  footer,
  hasOwnScrolling,
  children,
}: PropsWithChildren<SheetLayoutProps>): ReactNode {
  const { title, closeSheet } = useSheet();
  const isLargeText = useIsLargeText();
  const { strings } = useTranslation();
  return (
    <>
      <Row style={styles.header}>
        <AppText
          variant={isLargeText ? 'cardTitle' : 'section'}
          role="heading"
          numberOfLines={3}
          fill
        >
          {title}
        </AppText>
        <IconButton icon="close" label={strings.common.close} onPress={closeSheet} />
      </Row>
      {hasOwnScrolling ? children : <FormScrollView>{children}</FormScrollView>}
      {footer && <Column style={styles.footer}>{footer}</Column>}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.gutter, paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.gutter },
});

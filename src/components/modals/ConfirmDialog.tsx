import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useTranslation } from '../../store/TranslationContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column } from '../layout/Flex';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmTestID?: string;
  onConfirm(): void;
  /** Must unmount the dialog. Called on confirmation too. */
  onClose(): void;
}

/** Asks before a destructive action. Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmTestID,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { strings } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Overlay title={title} onRequestClose={onClose}>
      <Backdrop onPress={onClose} />
      <Card padding="gutter" gap="lg" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile icon="trash-can-outline" tone="negative" />
          <Column>
            <AppText variant="section" role="heading">
              {title}
            </AppText>
            <AppText color="muted">{message}</AppText>
          </Column>
        </ScrollView>
        <Column>
          <Button
            label={confirmLabel}
            emphasis="destructive"
            testID={confirmTestID}
            onPress={confirmAction}
          />
          <Button label={strings.common.cancel} emphasis="tinted" onPress={onClose} />
        </Column>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '80%', marginHorizontal: SPACING.xl, borderRadius: RADII.hero },
  content: { gap: SPACING.lg },
});

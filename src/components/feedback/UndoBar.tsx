import type { ReactNode } from 'react';
import { useTranslation } from '../../store/TranslationContext';
import { TextButton } from '../common/TextButton';
import { FloatingBar } from './FloatingBar';
import { useAnnouncement } from './useAnnouncement';

export function UndoBar({ message, onUndo }: { message: string; onUndo(): void }): ReactNode {
  const { strings } = useTranslation();
  useAnnouncement(message);
  return (
    <FloatingBar message={message}>
      <TextButton label={strings.common.undo} color="floatingAction" onPress={onUndo} />
    </FloatingBar>
  );
}

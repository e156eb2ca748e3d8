import type { ReactNode } from 'react';
import { useTranslation } from '../../store/TranslationContext';
import { Button } from '../common/Button';
import { useSheet } from './SheetContext';

export function CloseSheetButton(): ReactNode {
  const { strings } = useTranslation();
  const { closeSheet } = useSheet();
  return <Button label={strings.common.done} onPress={closeSheet} />;
}

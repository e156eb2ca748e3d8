import { createRequiredContext } from '../../store/createRequiredContext';

interface SheetHandle {
  title: string;
  /** Slides the sheet out, then calls its `onClose`. */
  closeSheet(): void;
}

export const [SheetContext, useSheet] = createRequiredContext<SheetHandle>('SheetContext');

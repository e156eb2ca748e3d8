import { createRequiredContext } from '../../store/createRequiredContext';

interface SheetControls {
  title: string;
  /** Slides the sheet out, then calls its `onClose`. */
  closeSheet(): void;
  /** Like `closeSheet`, for an action that would otherwise unmount the sheet mid-animation. */
  closeSheetThen(action: () => void): void;
}

export const [SheetContext, useSheet] = createRequiredContext<SheetControls>('SheetContext');

import { useRef } from 'react';
import { useRunAction } from '../feedback/useRunAction';
import { useSheet } from './SheetContext';

/**
 * Returns a function that runs `action` and closes the sheet on success. After a failure the sheet
 * stays open with its contents. A repeated call, as from a double tap, is ignored.
 */
export function useSheetSubmit(): (action: () => Promise<unknown>) => Promise<void> {
  const { closeSheet } = useSheet();
  const runAction = useRunAction();
  const isSubmittedRef = useRef(false);

  return async action => {
    if (isSubmittedRef.current) {
      return;
    }
    isSubmittedRef.current = true;
    if (await runAction(action)) {
      closeSheet();
    } else {
      isSubmittedRef.current = false;
    }
  };
}

import { useCallback } from 'react';
import { RuleViolationError } from '../../domain/errors';
import { StorageWriteError, UnreadableDocumentError } from '../../services/storage/errors';
import { useTranslation } from '../../store/TranslationContext';
import { showToast } from './showToast';

/** Resolves to whether `action` succeeded. */
export type RunAction = (action: () => unknown) => Promise<boolean>;

/** Returns a function that runs a service call and shows a toast for each typed error. */
export function useRunAction(): RunAction {
  const { errors } = useTranslation().strings;
  return useCallback(
    async action => {
      try {
        await action();
        return true;
      } catch (error) {
        if (error instanceof RuleViolationError) {
          showToast('info', errors.violations[error.violation]);
        } else if (error instanceof UnreadableDocumentError) {
          showToast('error', errors.documentBlocked(errors.documentNames[error.key]));
        } else if (error instanceof StorageWriteError) {
          showToast('error', errors.writeFailed);
        } else {
          throw error;
        }
        return false;
      }
    },
    [errors],
  );
}

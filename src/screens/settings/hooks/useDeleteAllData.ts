import { showToast } from '../../../components/feedback/showToast';
import { DOCUMENT_KEYS } from '../../../services/storage/documents';
import { StorageWriteError } from '../../../services/storage/errors';
import { useScreenReset } from '../../../store/ScreenResetContext';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

/** Returns a function that deletes every stored document and all user state in memory. */
export function useDeleteAllData(): () => Promise<void> {
  const { documentStore, noteDraftStore, comparisonStore } = useServices();
  const { settings, errors } = useTranslation().strings;
  const { resetScreens } = useScreenReset();

  return async () => {
    noteDraftStore.discardDrafts();
    comparisonStore.clearSelection();
    try {
      await documentStore.removeDocuments(DOCUMENT_KEYS);
      showToast('success', settings.deletedAll);
    } catch (error) {
      if (!(error instanceof StorageWriteError)) {
        throw error;
      }
      const names = error.keys.map(key => errors.documentNames[key]).join(', ');
      showToast('error', settings.deleteAllFailed(names));
    }
    resetScreens();
  };
}

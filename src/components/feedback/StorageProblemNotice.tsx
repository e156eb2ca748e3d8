import isEmpty from 'lodash-es/isEmpty';
import { useState, type ReactNode } from 'react';
import { DOCUMENT_KEYS } from '../../services/storage/documents';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import { useStoredValue } from '../../store/useStoredValue';
import { TextButton } from '../common/TextButton';
import { Column, Row } from '../layout/Flex';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { Notice } from './Notice';
import { showToast } from './showToast';
import { useRunAction } from './useRunAction';

/** Names the stored documents that cannot be read. Renders nothing when all are readable. */
export function StorageProblemNotice(): ReactNode {
  const { documentStore } = useServices();
  const { common, errors } = useTranslation().strings;
  const problems = useStoredValue('problems');
  const runAction = useRunAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const keys = DOCUMENT_KEYS.filter(key => problems[key]);
  if (keys.length === 0) {
    return null;
  }
  const names = keys.map(key => errors.documentNames[key]).join(', ');
  const hasNewerVersion = keys.some(key => problems[key] === 'newerVersion');

  async function retryLoading(): Promise<void> {
    await documentStore.reloadDocuments();
    if (!isEmpty(documentStore.getSnapshot().problems)) {
      showToast('error', errors.stillUnreadable);
    }
  }

  return (
    <Column role="alert">
      <Notice
        tone="negative"
        title={errors.unreadableTitle(names)}
        message={hasNewerVersion ? errors.newerVersionBody : errors.unreadableBody}
      >
        <Row wrap spaceBetween>
          <TextButton label={common.retry} color="negative" onPress={retryLoading} />
          <TextButton label={errors.reset} color="negative" onPress={() => setIsConfirming(true)} />
        </Row>
      </Notice>
      {isConfirming && (
        <ConfirmDialog
          title={errors.resetTitle}
          message={errors.resetBody(names)}
          confirmLabel={errors.confirmReset}
          onConfirm={() => runAction(() => documentStore.removeDocuments(keys))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

import { useState, type ReactNode } from 'react';
import { TintedIconButton } from '../../../components/common/IconButton';
import { PageHeader } from '../../../components/layout/PageHeader';
import { useTranslation } from '../../../store/TranslationContext';
import type { Calculator } from '../hooks/useCalculator';
import { MethodSheet } from './MethodSheet';

export function CalculateHeader({ calculator }: { calculator: Calculator }): ReactNode {
  const { strings } = useTranslation();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const { loadedSet, hasUnsavedChanges } = calculator;

  function getSubtitle(): string {
    if (!loadedSet) {
      return strings.calculate.subtitle;
    }
    return hasUnsavedChanges ? strings.resultSets.edited(loadedSet.label) : loadedSet.label;
  }

  return (
    <>
      <PageHeader
        title={strings.common.tabs.calculate}
        subtitle={getSubtitle()}
        actions={
          <TintedIconButton
            icon="help"
            label={strings.calculate.methodTitle}
            onPress={() => setIsMethodOpen(true)}
          />
        }
      />
      {isMethodOpen && (
        <MethodSheet
          exemptSubjects={calculator.form.exemptSubjects}
          onToggleExemption={calculator.toggleExemption}
          onClose={() => setIsMethodOpen(false)}
        />
      )}
    </>
  );
}

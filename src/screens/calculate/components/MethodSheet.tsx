import type { ReactNode } from 'react';
import { Card } from '../../../components/common/Card';
import { Hint } from '../../../components/common/Hint';
import { NumberedSteps } from '../../../components/common/NumberedSteps';
import { OptionRow } from '../../../components/common/OptionRow';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/modals/Sheet';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { EXEMPTIBLE_SUBJECTS, type ExemptibleSubject } from '../../../domain/scoring/subjects';
import { useTranslation } from '../../../store/TranslationContext';

interface MethodSheetProps {
  exemptSubjects: ExemptibleSubject[];
  onToggleExemption(subject: ExemptibleSubject): void;
  onClose(): void;
}

export function MethodSheet({
  exemptSubjects,
  onToggleExemption,
  onClose,
}: MethodSheetProps): ReactNode {
  const { calculate } = useTranslation().strings;
  return (
    <Sheet title={calculate.methodTitle} onClose={onClose}>
      <SheetLayout>
        <NumberedSteps steps={calculate.methodSteps} />
        <Notice message={calculate.methodCaveat} />
        <Card title={calculate.exemptionsTitle} gap="xs">
          <Hint>{calculate.exemptionsHint}</Hint>
          {EXEMPTIBLE_SUBJECTS.map(subject => (
            <OptionRow
              key={subject}
              role="switch"
              label={calculate.exemptions[subject]}
              isChecked={exemptSubjects.includes(subject)}
              onPress={() => onToggleExemption(subject)}
            />
          ))}
        </Card>
      </SheetLayout>
    </Sheet>
  );
}

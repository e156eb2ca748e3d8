import type { ReactNode } from 'react';
import { Card } from '../../../components/common/Card';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { LabeledGroup } from '../../../components/forms/LabeledGroup';
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from '../../../domain/settings';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { useStoredValue } from '../../../store/useStoredValue';

export function PreferencesCard(): ReactNode {
  const { updateSettings } = useServices();
  const strings = useTranslation().strings.settings;
  const settings = useStoredValue('settings');
  const runAction = useRunAction();
  return (
    <Card gap="lg">
      <LabeledGroup label={strings.language}>
        <SegmentedControl
          label={strings.language}
          values={LANGUAGE_SETTINGS}
          valueLabels={strings.languages}
          selectedValue={settings.language}
          onSelect={language => runAction(() => updateSettings({ language }))}
        />
      </LabeledGroup>
      <LabeledGroup label={strings.appearance}>
        <SegmentedControl
          label={strings.appearance}
          values={APPEARANCE_SETTINGS}
          valueLabels={strings.appearances}
          selectedValue={settings.appearance}
          onSelect={appearance => runAction(() => updateSettings({ appearance }))}
        />
      </LabeledGroup>
    </Card>
  );
}

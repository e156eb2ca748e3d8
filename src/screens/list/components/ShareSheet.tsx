import xor from 'lodash-es/xor';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { OptionRow } from '../../../components/common/OptionRow';
import { showToast } from '../../../components/feedback/showToast';
import { LabeledGroup } from '../../../components/forms/LabeledGroup';
import { Sheet } from '../../../components/modals/Sheet';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import type { Choice } from '../../../domain/list/choices';
import { createShareText, SHARE_OPTIONS, type ShareOption } from '../../../i18n/shareText';
import { usePlan } from '../../../store/PlanContext';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

export function ShareSheet({
  choices,
  onClose,
}: {
  choices: Choice[];
  onClose(): void;
}): ReactNode {
  const { catalog, shareText } = useServices();
  const translation = useTranslation();
  const { share } = translation.strings;
  const plan = usePlan();
  const [options, setOptions] = useState<ShareOption[]>([]);
  const text = createShareText({
    choices,
    plan,
    options,
    catalog,
    translation,
    deviceYear: new Date().getFullYear(),
  });

  async function shareList(): Promise<void> {
    try {
      await shareText(text);
    } catch {
      showToast('error', share.failed);
    }
  }

  return (
    <Sheet title={share.title} onClose={onClose} isFullHeight>
      <SheetLayout
        footer={<Button icon="share-variant" label={share.action} onPress={shareList} />}
      >
        <View>
          {SHARE_OPTIONS.filter(option => option !== 'score' || plan).map(option => (
            <OptionRow
              key={option}
              role="switch"
              label={share.options[option]}
              isChecked={options.includes(option)}
              onPress={() => setOptions(current => xor(current, [option]))}
            />
          ))}
        </View>
        <LabeledGroup label={share.preview}>
          <Card padding="md">
            <AppText testID="share-preview" variant="caption" selectable>
              {text}
            </AppText>
          </Card>
        </LabeledGroup>
      </SheetLayout>
    </Sheet>
  );
}

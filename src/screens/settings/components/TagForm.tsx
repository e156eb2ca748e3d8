import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { LabeledGroup } from '../../../components/forms/LabeledGroup';
import { TextField } from '../../../components/forms/TextField';
import { useNameField } from '../../../components/forms/useNameField';
import { Row } from '../../../components/layout/Flex';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { useSheetSubmit } from '../../../components/modals/useSheetSubmit';
import { TAG_COLORS, type TagColorName } from '../../../constants/colors';
import { getLeastUsedColor, isTagNameTaken } from '../../../domain/list/tags';
import { MAX_TAG_NAME_LENGTH, type Tag } from '../../../domain/list/types';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

const COLOR_NAMES = Object.keys(TAG_COLORS) as TagColorName[];

/** Creates a tag, or edits `editedTag`. */
export function TagForm({ editedTag }: { editedTag?: Tag }): ReactNode {
  const { documentStore, tagService } = useServices();
  const { strings } = useTranslation();
  const submitSheet = useSheetSubmit();
  // Read once, so that the saved tag is not reported as a duplicate while the sheet slides out.
  const [existingTags] = useState(() => documentStore.getSnapshot().tags);
  const [color, setColor] = useState(editedTag?.color ?? getLeastUsedColor(existingTags));
  const { name, fieldProps } = useNameField(editedTag?.name ?? '', MAX_TAG_NAME_LENGTH);
  const isDuplicate = name !== null && isTagNameTaken(existingTags, name, editedTag?.id);
  const isValid = name !== null && !isDuplicate;

  function saveTag(): void {
    if (isValid) {
      submitSheet(() => tagService.saveTag({ name, color }, editedTag?.id));
    }
  }

  return (
    <SheetLayout
      footer={<Button label={strings.common.save} disabled={!isValid} onPress={saveTag} />}
    >
      <TextField
        {...fieldProps}
        label={strings.tags.name}
        error={isDuplicate ? strings.errors.violations.duplicateTagName : fieldProps.error}
        autoCapitalize="none"
      />
      <LabeledGroup label={strings.tags.color}>
        <Row wrap role="radiogroup" aria-label={strings.tags.color}>
          {COLOR_NAMES.map(colorName => (
            <Chip
              key={colorName}
              role="radio"
              label={strings.tags.colorNames[colorName]}
              dotColor={TAG_COLORS[colorName]}
              isSelected={TAG_COLORS[colorName] === color}
              onPress={() => setColor(TAG_COLORS[colorName])}
            />
          ))}
        </Row>
      </LabeledGroup>
    </SheetLayout>
  );
}

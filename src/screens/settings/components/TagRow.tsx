import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ColorDot } from '../../../components/common/ColorDot';
import { Hint } from '../../../components/common/Hint';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { RowPressable } from '../../../components/common/RowPressable';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { Column } from '../../../components/layout/Flex';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { Sheet } from '../../../components/modals/Sheet';
import { SPACING } from '../../../constants/layout';
import { filterChoices } from '../../../domain/list/choices';
import type { Tag } from '../../../domain/list/types';
import { useChoices } from '../../../store/ChoicesContext';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { TagForm } from './TagForm';

export const TagRow = memo(function TagRow({ tag }: { tag: Tag }): ReactNode {
  const { tagService } = useServices();
  const { common, tags } = useTranslation().strings;
  const runAction = useRunAction();
  const [openOverlay, setOpenOverlay] = useState<'edit' | 'delete' | null>(null);
  const entryCount = filterChoices(useChoices(), { tagId: tag.id, familyOpinion: null }).length;

  return (
    <Card padding="none" gap="none" style={styles.card}>
      <RowPressable
        aria-label={`${tags.editTag}: ${tag.name}. ${tags.usage(entryCount)}`}
        onPress={() => setOpenOverlay('edit')}
        style={styles.content}
      >
        <ColorDot color={tag.color} size={18} />
        <Column fill gap="xxs">
          <AppText variant="cardTitle">{tag.name}</AppText>
          <Hint>{tags.usage(entryCount)}</Hint>
        </Column>
        <Icon name="pencil-outline" />
      </RowPressable>
      <IconButton
        icon="trash-can-outline"
        label={tags.deleteLabel(tag.name)}
        onPress={() => setOpenOverlay('delete')}
      />
      {openOverlay === 'edit' && (
        <Sheet title={tags.editTag} onClose={() => setOpenOverlay(null)}>
          <TagForm editedTag={tag} />
        </Sheet>
      )}
      {openOverlay === 'delete' && (
        <ConfirmDialog
          title={tags.deleteTitle(tag.name)}
          message={tags.deleteBody(entryCount)}
          confirmLabel={common.delete}
          onConfirm={() => runAction(() => tagService.deleteTag(tag.id))}
          onClose={() => setOpenOverlay(null)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
});

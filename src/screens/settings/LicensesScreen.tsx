import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Hint } from '../../components/common/Hint';
import { Icon } from '../../components/common/Icon';
import { RowPressable } from '../../components/common/RowPressable';
import { Column } from '../../components/layout/Flex';
import { StackPage } from '../../components/layout/StackPage';
import { Sheet } from '../../components/modals/Sheet';
import { SheetLayout } from '../../components/modals/SheetLayout';
import { SPACING } from '../../constants/layout';
import { useTranslation } from '../../store/TranslationContext';

export function LicensesScreen(): ReactNode {
  const { settings } = useTranslation().strings;
  const [openNotice, setOpenNotice] = useState<(typeof licenses)[number] | null>(null);
  return (
    <StackPage title={settings.licensesTitle}>
      <Card>
        <View>
          {licenses.map(notice => (
            <RowPressable
              key={notice.name}
              onPress={() => setOpenNotice(notice)}
              style={styles.row}
            >
              <Column fill gap="none">
                <AppText variant="bodyStrong">{notice.name}</AppText>
                <Hint>{notice.license}</Hint>
              </Column>
              <Icon name="chevron-right" />
            </RowPressable>
          ))}
        </View>
      </Card>
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <SheetLayout>
            <AppText variant="caption">{openNotice.text}</AppText>
          </SheetLayout>
        </Sheet>
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from '../common/Hint';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from './Sheet';
import { useSheet } from './SheetContext';
import { SheetLayout } from './SheetLayout';

interface SinglePickerProps<Value> {
  hint?: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

function SinglePicker<Value>({
  hint,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SinglePickerProps<Value>): ReactNode {
  const { title, closeSheet } = useSheet();
  return (
    <SheetLayout>
      <Hint>{hint}</Hint>
      <View role="radiogroup" aria-label={title}>
        {values.map(value => (
          <OptionRow
            key={String(value)}
            role="radio"
            label={getLabel(value)}
            isChecked={value === selectedValue}
            onPress={() => {
              onSelect(value);
              closeSheet();
            }}
          />
        ))}
      </View>
    </SheetLayout>
  );
}

/** Picks one of a few values, and closes. */
export function SinglePickerSheet<Value>({
  title,
  onClose,
  ...pickerProps
}: SinglePickerProps<Value> & { title: string; onClose(): void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <SinglePicker {...pickerProps} />
    </Sheet>
  );
}

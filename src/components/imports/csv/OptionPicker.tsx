import { CardSlice } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { ScreenList } from '@/components/ui/ScreenList';

interface OptionPickerProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  describeValue(value: Value): { label: string; description?: string };
  onSelect(value: Value): void;
  onClose(): void;
}

/** A single choice among any number of values, open while mounted. Choosing closes it. */
export function OptionPicker<Value extends string | number | null>({
  title,
  values,
  selectedValue,
  describeValue,
  onSelect,
  onClose,
}: OptionPickerProps<Value>) {
  // FlashList does not render a null item.
  const options = values.map((value) => ({ value }));
  return (
    <FullScreenOverlay title={title} onClose={onClose}>
      <ScreenList
        data={options}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item: { value }, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === options.length - 1}>
            <ChoiceRow
              {...describeValue(value)}
              isSelected={value === selectedValue}
              onPress={() => {
                onSelect(value);
                onClose();
              }}
            />
          </CardSlice>
        )}
      />
    </FullScreenOverlay>
  );
}

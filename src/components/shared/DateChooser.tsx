import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter, useServices } from '@/hooks/runtime';
import type { DatePickerProps } from '@/services/datePicker';
import { useActiveScheme, usePalette } from '@/theme/colors';

/** The platform's date picker, open while mounted. `onChange` can be called several times. */
export function DateChooser(
  props: Pick<DatePickerProps, 'label' | 'value' | 'onChange' | 'onClose'>,
) {
  const { t } = useTranslation();
  const { presentation, Component } = useServices().datePicker;
  const { languageTag } = useFormatter();
  const colorScheme = useActiveScheme();
  const { primary } = usePalette();

  const picker = (
    <Component
      {...props}
      languageTag={languageTag}
      colorScheme={colorScheme}
      accentColor={primary}
    />
  );
  if (presentation === 'dialog') return picker;
  return (
    <Sheet title={props.label} hasDraggableContent onClose={props.onClose}>
      {picker}
      <Button label={t('common.done')} onPress={props.onClose} />
    </Sheet>
  );
}

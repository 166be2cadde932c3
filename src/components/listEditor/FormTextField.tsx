import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Section } from '@/components/ui/Section';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import { useDescribeFieldError } from './useDescribeFieldError';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'errorMessage' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Called after a paste and when the input loses focus, but not after each keystroke. */
  onCompleteText?(text: string): void;
}

/** A labelled input bound to a form. A keystroke re-renders only this component. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onCompleteText,
  ...inputProps
}: FormTextFieldProps<Values, Output>) {
  const describeFieldError = useDescribeFieldError();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value;

  return (
    <Section title={inputProps.label}>
      <TextField
        {...inputProps}
        ref={ref}
        value={text}
        errorMessage={describeFieldError(fieldState.error?.message)}
        onChangeText={(newText) => {
          onChange(newText);
          const isPasted = Math.abs(newText.length - text.length) > 1;
          if (isPasted) onCompleteText?.(newText);
        }}
        onBlur={() => {
          onCompleteText?.(text);
          onBlur();
        }}
      />
    </Section>
  );
}

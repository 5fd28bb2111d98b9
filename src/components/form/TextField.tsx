import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme';
import { FormField, type FormFieldProps } from './FormField';
import { useInputStyles } from './useInputStyles';

interface TextFieldProps extends Omit<FormFieldProps, 'children'>, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useInputStyles();
  const palette = usePalette();
  return (
    <FormField label={label} hint={hint} errorMessage={errorMessage} accessory={accessory}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        selectionColor={palette.primary}
        style={[styles.box, styles.text, errorMessage !== undefined && styles.invalid]}
        {...inputProps}
      />
    </FormField>
  );
}

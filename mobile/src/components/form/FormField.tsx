import {useState, type ReactNode} from 'react';
import {
  useController,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {StyleProp, ViewStyle} from 'react-native';
import {useMaskedInputProps} from 'react-native-mask-input';
import {IconButton} from '../IconButton';
import {TextField} from '../TextField';
import {FIELD_TYPES, type FieldDefinition} from './fieldTypes';
import {SERVER_ERROR_TYPE} from './useFormSubmit';

// Above every schema's maximum, so a paste that is cut here still fails validation.
const MAX_INPUT_LENGTH = 1000;

interface FormFieldProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPath<Input>;
  type: keyof typeof FIELD_TYPES;
  /** Replaces the label of `type`. */
  label?: string;
  /** The field that the return key focuses. */
  nextName?: FieldPath<Input>;
  /** Called by the return key of a form's last field. */
  onSubmit?(): void;
  style?: StyleProp<ViewStyle>;
}

// A schema's own messages are technical.
function getFieldMessage(
  {requiredMessage, invalidMessage}: FieldDefinition,
  value: string,
  error: FieldError,
): string | undefined {
  if (error.type === SERVER_ERROR_TYPE) {
    return error.message;
  }
  if (value.trim() === '') {
    return requiredMessage;
  }
  return error.type === 'too_big'
    ? 'This is too long. Please shorten it.'
    : (invalidMessage ?? 'This has a character that we can’t save.');
}

export function FormField<Input extends FieldValues, Output>({
  form,
  name,
  type,
  label,
  nextName,
  onSubmit,
  style,
}: FormFieldProps<Input, Output>): ReactNode {
  const definition: FieldDefinition = FIELD_TYPES[type];
  const {
    field,
    fieldState: {error},
  } = useController({control: form.control, name});
  const [isRevealed, setIsRevealed] = useState(false);
  const {value, onChangeText} = useMaskedInputProps({
    value: field.value,
    mask: definition.mask,
    onChangeText: (_maskedText, text) => {
      field.onChange(text);
      // `onTouched` alone keeps the error of a field that has not been left yet.
      if (error) {
        void form.trigger(name);
      }
    },
  });
  const isSecret = definition.inputProps.secureTextEntry === true;
  return (
    <TextField
      {...definition.inputProps}
      ref={field.ref}
      label={label ?? definition.label}
      value={value}
      onChangeText={onChangeText}
      // Leaving a field neither reports it as empty nor discards the server's error.
      onBlur={() =>
        value !== '' && error?.type !== SERVER_ERROR_TYPE && field.onBlur()
      }
      errorMessage={error && getFieldMessage(definition, value, error)}
      maxLength={MAX_INPUT_LENGTH}
      secureTextEntry={isSecret && !isRevealed}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() =>
        nextName ? form.setFocus(nextName) : onSubmit?.()
      }
      trailing={
        isSecret && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
      style={style}
    />
  );
}

import {useState, type ReactNode} from 'react';
import {FormProvider, useFormState, type FieldValues} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {getErrorMessage} from '../../services/errorMessages';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {ScreenScrollView} from '../Screen';
import {Sheet} from '../Sheet';
import {TextButton} from '../TextButton';
import {DiscardFooter} from './DiscardDialog';
import {useFormSubmit, type FormSubmitOptions} from './useFormSubmit';

interface FormSheetProps<Input extends FieldValues, Output> extends Omit<
  FormSubmitOptions<Input, Output>,
  'onError'
> {
  isVisible: boolean;
  title: string;
  submitLabel?: string;
  isDestructive?: boolean;
  successMessage: string;
  onClose(): void;
  /** Renders the fields. */
  children(submitForm: () => void): ReactNode;
}

/** A form in a sheet, which closes after a successful submission. */
export function FormSheet<Input extends FieldValues, Output>({
  isVisible,
  title,
  submitLabel = 'Save',
  isDestructive = false,
  successMessage,
  form,
  fieldsByErrorCode,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Input, Output>): ReactNode {
  const {toasts} = useServices();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submitForm = useFormSubmit({
    form,
    fieldsByErrorCode,
    onSubmit: async values => {
      setErrorMessage(null);
      setIsDiscarding(false);
      await onSubmit(values);
      onClose();
      toasts.showToast({type: 'success', message: successMessage});
    },
    // A sheet covers the retry toast.
    onError: error => setErrorMessage(getErrorMessage(error)),
  });
  function requestClose(): void {
    if (isDirty) {
      Keyboard.dismiss();
      setIsDiscarding(true);
    } else {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={requestClose}
      headerAction={<TextButton label="Cancel" onPress={requestClose} />}
      footer={
        isDiscarding ? (
          <DiscardFooter
            onConfirm={onClose}
            onClose={() => setIsDiscarding(false)}
          />
        ) : (
          <>
            {errorMessage !== null && (
              <Banner
                icon="alert-circle-outline"
                tone="danger"
                message={errorMessage}
              />
            )}
            <Button
              label={submitLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isSubmitting}
              onPress={submitForm}
            />
          </>
        )
      }>
      <ScreenScrollView>
        <FormProvider {...form}>{children(submitForm)}</FormProvider>
      </ScreenScrollView>
    </Sheet>
  );
}

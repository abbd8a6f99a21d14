import {useRef} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {useServices} from '../../context/ServicesContext';
import {ApiError, type ApiErrorCode} from '../../services/apiError';
import {getErrorMessage} from '../../services/errorMessages';

export const SERVER_ERROR_TYPE = 'server';

export interface FormSubmitOptions<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  onSubmit(values: Output): Promise<unknown>;
  /** The field beneath which each of these server errors is shown. */
  fieldsByErrorCode?: Partial<Record<ApiErrorCode, FieldPath<Input>>>;
  /** Replaces the retry toast for every other error. */
  onError?(error: unknown): void;
}

/** Returns the function that validates and submits `form`. A call during a submission is ignored. */
export function useFormSubmit<Input extends FieldValues, Output>({
  form,
  onSubmit,
  fieldsByErrorCode,
  onError,
}: FormSubmitOptions<Input, Output>): () => Promise<void> {
  const {toasts} = useServices();
  const isSubmittingRef = useRef(false);

  function reportError(error: unknown): void {
    const fieldName =
      error instanceof ApiError && fieldsByErrorCode?.[error.code];
    if (fieldName) {
      form.setError(
        fieldName,
        {type: SERVER_ERROR_TYPE, message: getErrorMessage(error)},
        {shouldFocus: true},
      );
    } else if (onError) {
      onError(error);
    } else {
      toasts.showError(error, submitForm);
    }
  }

  async function submitForm(): Promise<void> {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      toasts.clearToast();
      await form.handleSubmit(values => onSubmit(values).catch(reportError))();
      isSubmittingRef.current = false;
    }
  }
  return submitForm;
}

import { useForm, type Control } from 'react-hook-form';
import { getErrorMessage } from '../i18n/errorMessages';
import { RequestError, type RequestErrorCode } from '../services/api/requestError';
import type { ProfileUpdate } from '../types/api';
import { playErrorHaptic } from '../utils/haptics';
import { useProfileMutation } from './accountHooks';

export type ProfileValues = Pick<ProfileUpdate, 'displayName' | 'units' | 'timeZone'>;

export interface ProfileForm {
  control: Control<ProfileValues>;
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  /** A failed save that concerns no single field. */
  formError: Error | null;
  submitForm: () => void;
}

const FIELDS_BY_ERROR_CODE: Partial<Record<RequestErrorCode, keyof ProfileValues>> = {
  displayNameTooShort: 'displayName',
  displayNameTooLong: 'displayName',
  displayNameInvalidCharacter: 'displayName',
  unknownTimeZone: 'timeZone',
};

function findInvalidField(error: Error | null): keyof ProfileValues | undefined {
  return error instanceof RequestError ? FIELDS_BY_ERROR_CODE[error.code] : undefined;
}

/** The server alone validates a profile. Its errors are attached to the fields that they concern. */
export function useProfileForm(defaultValues: ProfileValues): ProfileForm {
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues });
  const mutation = useProfileMutation();

  function showFieldError(error: Error): void {
    const fieldName = findInvalidField(error);
    if (fieldName) {
      playErrorHaptic();
      setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  const saveValues = handleSubmit((values) => mutation.mutate(values, { onError: showFieldError }));

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    formError: findInvalidField(mutation.error) ? null : mutation.error,
    submitForm: () => void saveValues(),
  };
}

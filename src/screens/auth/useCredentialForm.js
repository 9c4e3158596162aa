import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { playErrorHaptic } from '../../components/ui';
import {
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
  validateCredentials,
} from '../../domain/credentials';
import { useCommand } from '../../hooks';
import { translate } from '../../i18n';
import { translateErrorCode } from '../../i18n/errorText';

const VALIDATION_TEXT_KEYS = {
  companyCodeRequired: 'auth.validation.companyCodeRequired',
  usernameRequired: 'auth.validation.usernameRequired',
  passwordRequired: 'auth.validation.passwordRequired',
  passwordTooShort: 'auth.validation.passwordTooShort',
  passwordTooLong: 'auth.validation.passwordTooLong',
  codeInvalid: 'auth.validation.codeInvalid',
};

/** Server errors that concern one field are shown beside it. */
const FIELD_NAMES_BY_ERROR_CODE = {
  incorrect_password: 'currentPassword',
  invalid_reset_code: 'code',
};

function translateValidationError(errorName) {
  return translate(VALIDATION_TEXT_KEYS[errorName], {
    minLength: MIN_PASSWORD_LENGTH,
    codeLength: RESET_CODE_LENGTH,
  });
}

/**
 * Holds the values, errors and return-key order of a form whose fields are the keys of
 * `initialValues`. Valid values are dispatched as `createCommand(values)`.
 */
export function useCredentialForm({ initialValues, createCommand, onSuccess }) {
  const [values, setValues] = useState(initialValues);
  const [fieldErrors, setFieldErrors] = useState({});
  const [errorCode, setErrorCode] = useState(null);
  const [runCommand, isSubmitting] = useCommand(createCommand);
  const inputsRef = useRef({});

  function showFieldErrors(errors) {
    setFieldErrors(errors);
    inputsRef.current[Object.keys(errors)[0]]?.focus();
    playErrorHaptic();
  }

  async function submitForm() {
    if (isSubmitting) {
      return;
    }
    setErrorCode(null);
    const errorEntries = Object.entries(validateCredentials(values)).map(
      ([fieldName, errorName]) => [fieldName, translateValidationError(errorName)],
    );
    if (errorEntries.length > 0) {
      showFieldErrors(Object.fromEntries(errorEntries));
      return;
    }
    setFieldErrors({});
    Keyboard.dismiss();
    const result = await runCommand(values);
    const fieldName = FIELD_NAMES_BY_ERROR_CODE[result.errorCode];
    if (fieldName) {
      showFieldErrors({ [fieldName]: translateErrorCode(result.errorCode) });
    } else if (result.errorCode) {
      setErrorCode(result.errorCode);
      playErrorHaptic();
    } else {
      onSuccess?.(values);
    }
  }

  function getInputProps(fieldName) {
    const fieldNames = Object.keys(values);
    const nextFieldName = fieldNames[fieldNames.indexOf(fieldName) + 1];
    return {
      ref: (input) => {
        inputsRef.current[fieldName] = input;
      },
      value: values[fieldName],
      error: fieldErrors[fieldName],
      enterKeyHint: nextFieldName ? 'next' : 'go',
      submitBehavior: 'submit',
      onSubmitEditing: nextFieldName ? () => inputsRef.current[nextFieldName].focus() : submitForm,
      onChangeText: (text) => {
        // Autofill sets several fields before the next render, so updates must not overwrite.
        setValues((previousValues) => ({ ...previousValues, [fieldName]: text }));
        setFieldErrors((previousErrors) => ({ ...previousErrors, [fieldName]: undefined }));
      },
    };
  }

  return { values, errorCode, isSubmitting, getInputProps, submitForm };
}

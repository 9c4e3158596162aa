import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button, LabeledInput } from '../../components/ui';
import { normalizeResetCode, RESET_CODE_LENGTH } from '../../domain/credentials';
import { useCommand } from '../../hooks';
import { translate } from '../../i18n';
import { goBackIfFocused } from '../../navigation/goBackIfFocused';
import { confirmPasswordReset, requestPasswordReset } from '../../store/auth/commands';
import { showToast } from '../../store/toast/slice';
import { AccountInputs, NewPasswordInput } from './CredentialInputs';
import { PasswordFormLayout } from './PasswordFormLayout';
import { useCredentialForm } from './useCredentialForm';

function CodeRequestStep({ account, onBack, onCodeRequested }) {
  const form = useCredentialForm({
    initialValues: account,
    createCommand: requestPasswordReset,
    onSuccess: onCodeRequested,
  });
  return (
    <PasswordFormLayout
      form={form}
      title={translate('auth.reset.title')}
      description={translate('auth.reset.requestDescription')}
      submitLabel={translate('auth.reset.sendCode')}
      onBack={onBack}
    >
      <AccountInputs form={form} />
    </PasswordFormLayout>
  );
}

function CodeEntryStep({ account, onBack, onPasswordSaved }) {
  const dispatch = useDispatch();
  const [requestCode, isRequestingCode] = useCommand(requestPasswordReset);
  const form = useCredentialForm({
    initialValues: { code: '', newPassword: '' },
    createCommand: ({ code, newPassword }) =>
      confirmPasswordReset({ ...account, code: normalizeResetCode(code), newPassword }),
    onSuccess: onPasswordSaved,
  });

  async function handleResend() {
    const { errorCode } = await requestCode(account);
    dispatch(
      showToast(
        errorCode
          ? { errorCode, tone: 'error' }
          : { textKey: 'auth.reset.codeRequested', tone: 'success' },
      ),
    );
  }

  return (
    <PasswordFormLayout
      form={form}
      title={translate('auth.reset.codeTitle')}
      description={translate('auth.reset.codeDescription', {
        username: account.username.trim(),
        codeLength: RESET_CODE_LENGTH,
      })}
      submitLabel={translate('auth.savePassword')}
      onBack={onBack}
    >
      <LabeledInput
        label={translate('auth.fields.code')}
        isMono
        autoComplete="one-time-code"
        inputMode="numeric"
        {...form.getInputProps('code')}
      />
      <NewPasswordInput form={form} />
      <Button
        variant="text"
        isCompact
        label={translate('auth.reset.resendCode')}
        isBusy={isRequestingCode}
        onPress={handleResend}
      />
    </PasswordFormLayout>
  );
}

/** `route.params` holds the `companyCode` and `username` typed on Sign In. */
export function PasswordResetScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const [account, setAccount] = useState(route.params);
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  function handleCodeRequested(requestedAccount) {
    setAccount(requestedAccount);
    setIsCodeRequested(true);
  }

  function handlePasswordSaved() {
    dispatch(showToast({ textKey: 'auth.reset.done', tone: 'success' }));
    goBackIfFocused(navigation);
  }

  return isCodeRequested ? (
    <CodeEntryStep
      account={account}
      onBack={() => setIsCodeRequested(false)}
      onPasswordSaved={handlePasswordSaved}
    />
  ) : (
    <CodeRequestStep
      account={account}
      onBack={navigation.goBack}
      onCodeRequested={handleCodeRequested}
    />
  );
}

import { LabeledInput } from '../../components/ui';
import { MIN_PASSWORD_LENGTH } from '../../domain/credentials';
import { translate } from '../../i18n';

export function AccountInputs({ form }) {
  return (
    <>
      <LabeledInput
        label={translate('auth.fields.companyCode')}
        isMono
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        {...form.getInputProps('companyCode')}
      />
      <LabeledInput
        label={translate('auth.fields.username')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        {...form.getInputProps('username')}
      />
    </>
  );
}

export function NewPasswordInput({ form }) {
  return (
    <LabeledInput
      label={translate('auth.fields.newPassword')}
      hint={translate('auth.fields.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH })}
      isPassword
      autoComplete="new-password"
      {...form.getInputProps('newPassword')}
    />
  );
}

import { useDispatch } from 'react-redux';

import { LabeledInput } from '../../components/ui';
import { translate } from '../../i18n';
import { goBackIfFocused } from '../../navigation/goBackIfFocused';
import { changePassword } from '../../store/auth/commands';
import { showToast } from '../../store/toast/slice';
import { NewPasswordInput } from './CredentialInputs';
import { PasswordFormLayout } from './PasswordFormLayout';
import { useCredentialForm } from './useCredentialForm';

export function ChangePasswordScreen({ navigation }) {
  const dispatch = useDispatch();
  const form = useCredentialForm({
    initialValues: { currentPassword: '', newPassword: '' },
    createCommand: changePassword,
    onSuccess: () => {
      dispatch(showToast({ textKey: 'auth.change.done', tone: 'success' }));
      goBackIfFocused(navigation);
    },
  });

  return (
    <PasswordFormLayout
      form={form}
      title={translate('auth.change.title')}
      description={translate('auth.change.description')}
      submitLabel={translate('auth.savePassword')}
      onBack={navigation.goBack}
    >
      <LabeledInput
        label={translate('auth.fields.currentPassword')}
        isPassword
        autoComplete="current-password"
        {...form.getInputProps('currentPassword')}
      />
      <NewPasswordInput form={form} />
    </PasswordFormLayout>
  );
}

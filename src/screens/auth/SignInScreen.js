import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { BusyOverlay, Button, LabeledInput, NoticeBanner, ThemedText } from '../../components/ui';
import { translate } from '../../i18n';
import { translateErrorCode } from '../../i18n/errorText';
import { ROUTES } from '../../navigation/routeNames';
import { signIn } from '../../store/auth/commands';
import { selectRememberedCompanyCode, selectSessionEndNotice } from '../../store/auth/selectors';
import { SPACING } from '../../theme';
import { AccountInputs } from './CredentialInputs';
import { SignInLayout } from './SignInLayout';
import { useCredentialForm } from './useCredentialForm';

const CONNECTION_ERROR_CODES = ['offline', 'network_error'];

function SignInError({ errorCode }) {
  return CONNECTION_ERROR_CODES.includes(errorCode) ? (
    <NoticeBanner
      isAlert
      tone="warning"
      icon="cloud-offline"
      title={translate('auth.signIn.connectionNeeded')}
    />
  ) : (
    <NoticeBanner isAlert tone="error" title={translateErrorCode(errorCode)} />
  );
}

function SessionEndNotice() {
  const notice = useSelector(selectSessionEndNotice);
  if (!notice) {
    return null;
  }
  const { errorCode, keptTicketCount } = notice;
  return (
    <NoticeBanner
      isAlert
      tone="warning"
      icon="lock-closed"
      title={translateErrorCode(errorCode)}
      message={
        keptTicketCount > 0 && translate('auth.signIn.ticketsKept', { count: keptTicketCount })
      }
    />
  );
}

export function SignInScreen({ navigation }) {
  const rememberedCompanyCode = useSelector(selectRememberedCompanyCode);
  const form = useCredentialForm({
    initialValues: { companyCode: rememberedCompanyCode ?? '', username: '', password: '' },
    createCommand: signIn,
  });

  function openPasswordReset() {
    const { companyCode, username } = form.values;
    navigation.navigate(ROUTES.PASSWORD_RESET, { companyCode, username });
  }

  return (
    <SignInLayout>
      <ThemedText role="heading" aria-level={2} variant="title">
        {translate('auth.signIn.title')}
      </ThemedText>
      <SessionEndNotice />
      <AccountInputs form={form} />
      <LabeledInput
        label={translate('auth.fields.password')}
        isPassword
        autoComplete="current-password"
        {...form.getInputProps('password')}
      />
      {form.errorCode && <SignInError errorCode={form.errorCode} />}
      <Button
        label={translate('auth.signIn.title')}
        onPress={form.submitForm}
        style={styles.submit}
      />
      <Button
        variant="text"
        isCompact
        label={translate('auth.signIn.forgotPassword')}
        onPress={openPasswordReset}
      />
      <ThemedText variant="caption" color="onSurfaceVariant" style={styles.footnote}>
        {translate('auth.signIn.noAccount')}
      </ThemedText>
      <BusyOverlay isVisible={form.isSubmitting} label={translate('auth.signIn.busy')} />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: SPACING.sm },
  footnote: { marginTop: SPACING.md, textAlign: 'center' },
});

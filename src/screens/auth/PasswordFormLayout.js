import { StyleSheet } from 'react-native';

import {
  BottomActionBar,
  Button,
  NoticeBanner,
  ScreenContainer,
  ThemedText,
  TitleBar,
} from '../../components/ui';
import { translateErrorCode } from '../../i18n/errorText';
import { SPACING } from '../../theme';

export function PasswordFormLayout({ form, title, description, submitLabel, onBack, children }) {
  return (
    <ScreenContainer
      isNarrow
      contentStyle={styles.content}
      header={<TitleBar title={title} onBack={onBack} />}
      footer={
        <BottomActionBar isNarrow>
          {form.errorCode && (
            <NoticeBanner
              isAlert
              isCompact
              tone="error"
              title={translateErrorCode(form.errorCode)}
            />
          )}
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </BottomActionBar>
      }
    >
      <ThemedText color="onSurfaceVariant">{description}</ThemedText>
      {children}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.xs },
});

import { ScrollView, StyleSheet, View } from 'react-native';

import {
  BottomActionBar,
  Button,
  NoticeBanner,
  ScreenContainer,
  TitleBar,
} from '../../../../components/ui';
import { useIsWideLayout } from '../../../../hooks';
import { translate } from '../../../../i18n';
import { translateErrorCode } from '../../../../i18n/errorText';
import { joinDetails } from '../../../../i18n/format';
import { SPACING } from '../../../../theme';
import { getDraftTitle } from '../captureText';
import { DraftNotices } from './DraftNotices';
import { DraftPhotos } from './DraftPhotos';
import { TicketFields } from './TicketFields';
import { useFieldFocus } from './useFieldFocus';
import { useTicketForm } from './useTicketForm';

export function FormStep({ draft, isRestored, onAddPhoto, onClose }) {
  const isWide = useIsWideLayout();
  const { fieldFocus, scrollRef, contentRef } = useFieldFocus();
  const form = useTicketForm(draft, fieldFocus);

  const subtitle = draft.load
    ? joinDetails(draft.load.loadNumber, draft.load.material)
    : translate('capture.unscheduled');

  const photos = (
    <DraftPhotos
      ticketId={draft.ticketId}
      photoKeys={draft.photoKeys}
      downloadStatus={draft.photoDownloadStatus}
      errorName={form.errors.photos}
      hasPreview={isWide}
      onAddPhoto={onAddPhoto}
    />
  );

  const footer = (
    <BottomActionBar>
      {form.submitErrorCode && (
        <NoticeBanner
          isAlert
          isCompact
          tone="error"
          message={translateErrorCode(form.submitErrorCode)}
        />
      )}
      <View style={isWide && styles.wideSubmit}>
        <Button
          label={translate('capture.submit')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
    </BottomActionBar>
  );

  return (
    <ScreenContainer
      isScrollable={false}
      header={<TitleBar title={getDraftTitle(draft)} subtitle={subtitle} onClose={onClose} />}
      footer={footer}
      contentStyle={styles.panes}
    >
      {isWide && <View style={styles.photoPane}>{photos}</View>}
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={styles.fieldPane}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <DraftNotices
            draft={draft}
            isRestored={isRestored}
            isDigitalAllowed={form.isDigitalAllowed}
          />
          {!isWide && (
            <View ref={fieldFocus.registerField('photos')} collapsable={false}>
              {photos}
            </View>
          )}
          <TicketFields draft={draft} form={form} fieldFocus={fieldFocus} />
        </View>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  photoPane: { width: '50%', paddingLeft: SPACING.lg, paddingBottom: SPACING.lg },
  fieldPane: { flex: 1 },
  fields: { gap: 14, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  wideSubmit: { width: '50%', alignSelf: 'flex-end', paddingLeft: SPACING.lg },
});

import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { translate } from '../../../../i18n';
import { selectRecentTexts } from '../../../../store/tickets/selectors';
import { DigitalSignature } from './DigitalSignature';
import { DuplicateWarning } from './DuplicateWarning';
import { FormTextInput } from './FormTextInput';
import { LoadSelector } from './LoadSelector';
import { WeightCard } from './WeightCard';

// Most ticket numbers are digits, but letters and dashes must be reachable.
const TICKET_NUMBER_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

export function TicketFields({ draft, form, fieldFocus }) {
  const { ticketId, load, values } = draft;
  const recentTexts = useSelector(selectRecentTexts);
  const optionalText = translate('capture.optional');

  const getFieldProps = (field) => ({
    field,
    value: values[field],
    errorName: form.errors[field],
    fieldFocus,
    onChangeValue: form.setFieldValue,
  });
  const getOptionalFieldProps = (field) => ({
    ...getFieldProps(field),
    placeholder: optionalText,
    recentTexts: load ? undefined : recentTexts[field],
    autoCapitalize: 'words',
    autoCorrect: false,
  });

  return (
    <>
      <FormTextInput
        {...getFieldProps('ticketNumber')}
        isMono
        autoFocus={values.ticketNumber === ''}
        keyboardType={TICKET_NUMBER_KEYBOARD}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
      />
      <DuplicateWarning
        ticketId={ticketId}
        ticketNumber={values.ticketNumber}
        loadId={load?.id}
        correctsTicketId={draft.correctsTicketId}
      />
      <WeightCard
        gross={values.gross}
        tare={values.tare}
        net={values.net}
        truckNumber={draft.truckNumber}
        editedField={form.editedWeightField}
        fieldFocus={fieldFocus}
        onChangeValue={form.setFieldValue}
        onChangeEditedField={form.setEditedWeightField}
      />
      {!draft.isLoadFixed && <LoadSelector ticketId={ticketId} attachedLoad={load} />}
      {!load && <FormTextInput {...getOptionalFieldProps('pickupText')} />}
      {!load && <FormTextInput {...getOptionalFieldProps('deliveryText')} />}
      <FormTextInput {...getOptionalFieldProps('material')} />
      <FormTextInput
        {...getFieldProps('note')}
        isLast
        multiline
        scrollEnabled={false}
        placeholder={optionalText}
      />
      {form.isDigitalAllowed && (
        <DigitalSignature
          digital={values.digital}
          isConfirmed={values.isConfirmed}
          signatureName={values.signatureName}
          confirmationErrorName={form.errors.isConfirmed}
          signatureErrorName={form.errors.signatureName}
          fieldFocus={fieldFocus}
          onChangeValue={form.setFieldValue}
        />
      )}
    </>
  );
}

import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { playErrorHaptic, playSuccessHaptic } from '../../../../components/ui';
import { parseTicketForm } from '../../../../domain/ticketForm';
import { submitDraft, updateDraftValues } from '../../../../store/drafts/commands';
import { selectIsDigitalAllowed } from '../../../../store/drafts/selectors';
import { getErrorText } from './fieldText';
import { FIELD_ORDER } from './useFieldFocus';

/** Binds the form to its draft. An empty required field counts as an error only after Submit. */
export function useTicketForm(draft, fieldFocus) {
  const { ticketId } = draft;
  const dispatch = useDispatch();
  const isDigitalAllowed = useSelector((state) => selectIsDigitalAllowed(state, ticketId));
  const [editedWeightField, setEditedWeightField] = useState(null);
  // A new object for each blocked Submit, so that a repeated error is revealed again.
  const [blockingError, setBlockingError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitErrorCode, setSubmitErrorCode] = useState(null);
  const isSubmittingRef = useRef(false);

  const { errors } = parseTicketForm(draft.values, {
    photoCount: draft.photoKeys.length,
    isScheduled: Boolean(draft.load),
    isDigitalAllowed,
  });
  const visibleErrors = Object.fromEntries(
    Object.entries(errors).filter(([, errorName]) => blockingError || errorName !== 'required'),
  );

  // Runs after the effects of the fields, whose own announcements it replaces.
  useEffect(() => {
    if (!blockingError) return;
    const { field, errorName } = blockingError;
    fieldFocus.scrollToField(field);
    AccessibilityInfo.announceForAccessibility(getErrorText(field, errorName));
  }, [blockingError, fieldFocus]);

  const setFieldValue = useCallback(
    (field, value) => {
      // The store has already read the values, so a later change would be silently dropped.
      if (isSubmittingRef.current) return;
      dispatch(updateDraftValues({ ticketId, values: { [field]: value } }));
    },
    [dispatch, ticketId],
  );

  async function submitForm() {
    // A second tap can arrive before the button has re-rendered as disabled.
    if (isSubmittingRef.current) return;
    Keyboard.dismiss();
    setEditedWeightField(null);
    setSubmitErrorCode(null);

    const field = FIELD_ORDER.find((candidate) => errors[candidate]);
    if (field) {
      playErrorHaptic();
      setBlockingError({ field, errorName: errors[field] });
      return;
    }

    isSubmittingRef.current = true;
    setIsSubmitting(true);
    const { errorCode } = await dispatch(submitDraft({ ticketId }));
    if (!errorCode) {
      playSuccessHaptic();
      return;
    }
    playErrorHaptic();
    setSubmitErrorCode(errorCode);
    setIsSubmitting(false);
    isSubmittingRef.current = false;
  }

  return {
    errors: visibleErrors,
    isDigitalAllowed,
    editedWeightField,
    isSubmitting,
    submitErrorCode,
    setFieldValue,
    setEditedWeightField,
    submitForm,
  };
}

import { LabeledInput } from '../../../../components/ui';
import { translate } from '../../../../i18n';
import { formatTons } from '../../../../i18n/format';
import { formatPounds, getFieldLabel } from './fieldText';

/** Typed pounds stay as typed while `isEditing`, and afterwards show as tons. */
export function WeightInput({ field, entry, weight, isEditing, fieldFocus, ...inputProps }) {
  const isPounds = weight.pounds !== undefined;
  const showsTypedText = entry.text !== undefined && (isEditing || !isPounds);
  const showsPounds = showsTypedText && isPounds;

  return (
    <LabeledInput
      ref={fieldFocus.registerField(field)}
      isMono
      label={getFieldLabel(field)}
      value={showsTypedText ? entry.text : formatTons(weight.tons)}
      suffix={translate(showsPounds ? 'capture.weights.poundsUnit' : 'common.tons')}
      hint={isPounds && !showsPounds && formatPounds(weight.pounds)}
      keyboardType="decimal-pad"
      autoComplete="off"
      // The iOS decimal pad has no return key, and the toolbar that replaces it defaults to English.
      inputAccessoryViewButtonLabel={translate('capture.next')}
      {...fieldFocus.getNextKeyProps(field)}
      {...inputProps}
    />
  );
}

import { Button, ButtonRow, FieldError, NoticeBanner } from '../../../../components/ui';
import { HIGH_WEIGHT_TONS, isHighWeight } from '../../../../domain/weights';
import { translate } from '../../../../i18n';
import { formatTonsWithUnit } from '../../../../i18n/format';
import { formatPounds, getErrorText, getFieldLabel } from './fieldText';

/** The pounds question, the error or the high-weight notice of one weight, if it has any. */
export function WeightFeedback({ field, weight, onChoose }) {
  const errorText = getErrorText(field, weight.errorName);

  if (weight.choices) {
    const { asPounds, asTons } = weight.choices;
    return (
      <NoticeBanner isAlert tone="warning" icon={null} title={errorText}>
        <ButtonRow>
          <Button
            isCompact
            label={formatPounds(asPounds.pounds)}
            onPress={() => onChoose(asPounds)}
          />
          <Button
            isCompact
            variant="surface"
            label={formatTonsWithUnit(asTons.tons)}
            onPress={() => onChoose(asTons)}
          />
        </ButtonRow>
      </NoticeBanner>
    );
  }
  if (errorText) return <FieldError message={errorText} />;
  if (!isHighWeight(weight)) return null;

  const message = translate('capture.weights.highWeight', {
    label: getFieldLabel(field),
    limit: HIGH_WEIGHT_TONS,
  });
  return <NoticeBanner isAlert isCompact tone="warning" message={message} />;
}

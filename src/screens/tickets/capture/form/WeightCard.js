import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, PerforatedCard } from '../../../../components/ui';
import { createWeightEntry, parseWeights } from '../../../../domain/weights';
import { useIsWideLayout } from '../../../../hooks';
import { translate } from '../../../../i18n';
import { formatTonsWithUnit } from '../../../../i18n/format';
import { selectLastTareTons } from '../../../../store/tickets/selectors';
import { SPACING } from '../../../../theme';
import { LockedNet } from './LockedNet';
import { WeightFeedback } from './WeightFeedback';
import { WeightInput } from './WeightInput';

// Below this width at 100% text, two columns would clip "72,460".
const TWO_COLUMN_MIN_WIDTH = 360;

/** `editedField` is the field being typed in, whose text is not yet converted or validated. */
export const WeightCard = memo(function WeightCard({
  gross,
  tare,
  net,
  truckNumber,
  editedField,
  fieldFocus,
  onChangeValue,
  onChangeEditedField,
}) {
  const { width, fontScale } = useWindowDimensions();
  const paneWidth = useIsWideLayout() ? width / 2 : width;
  const isStacked = paneWidth / fontScale < TWO_COLUMN_MIN_WIDTH;
  const lastTareTons = useSelector((state) => selectLastTareTons(state, truckNumber));
  const entries = { gross, tare, net };
  const weights = parseWeights(entries);

  function isIncomplete(field) {
    const dependsOnGross = weights[field].errorName === 'exceeds_gross';
    return editedField === field || (dependsOnGross && editedField === 'gross');
  }

  function renderInput(field, style) {
    return (
      <WeightInput
        field={field}
        entry={entries[field]}
        weight={weights[field]}
        isEditing={editedField === field}
        isInvalid={Boolean(weights[field].errorName) && !isIncomplete(field)}
        fieldFocus={fieldFocus}
        style={style}
        onChangeText={(text) => {
          onChangeEditedField(field);
          onChangeValue(field, { text });
        }}
        onBlur={() => onChangeEditedField(null)}
      />
    );
  }

  function renderFeedback(field) {
    return (
      !isIncomplete(field) && (
        <WeightFeedback
          field={field}
          weight={weights[field]}
          onChoose={(entry) => onChangeValue(field, entry)}
        />
      )
    );
  }

  function fillLastTare() {
    onChangeEditedField(null);
    onChangeValue('tare', createWeightEntry(lastTareTons));
  }

  const netSection = weights.isNetLocked ? (
    <LockedNet tons={weights.net.tons} />
  ) : (
    <>
      {renderInput('net')}
      {renderFeedback('net')}
    </>
  );

  return (
    <PerforatedCard footer={netSection}>
      <View style={[styles.inputs, !isStacked && styles.row]}>
        {renderInput('gross', !isStacked && styles.column)}
        {isStacked && renderFeedback('gross')}
        {renderInput('tare', !isStacked && styles.column)}
      </View>
      {!isStacked && renderFeedback('gross')}
      {renderFeedback('tare')}
      {tare.text === '' && lastTareTons !== null && (
        <Button
          isCompact
          variant="tonal"
          icon="time-outline"
          label={translate('capture.weights.lastTare', {
            weight: formatTonsWithUnit(lastTareTons),
          })}
          onPress={fillLastTare}
        />
      )}
    </PerforatedCard>
  );
});

const styles = StyleSheet.create({
  inputs: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});

import { memo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, ModalSheet, OptionRow } from '../../../../components/ui';
import { sortLoadsByRelevance } from '../../../../domain/loadRelevance';
import { useDispatchWithErrorToast, useMinuteStartMs } from '../../../../hooks';
import { translate } from '../../../../i18n';
import { formatDateTime, joinDetails } from '../../../../i18n/format';
import { attachDraftLoad } from '../../../../store/drafts/commands';
import { selectLoads } from '../../../../store/loads/selectors';

function LoadOptions({ loads, attachedLoadId, onSelect }) {
  const nowMs = useMinuteStartMs();

  return (
    <>
      {attachedLoadId && (
        <OptionRow
          icon="close"
          tone="neutral"
          title={translate('capture.load.none')}
          trailingIcon={null}
          onPress={() => onSelect(null)}
        />
      )}
      {sortLoadsByRelevance(loads, nowMs).map((load) => (
        <OptionRow
          key={load.id}
          icon="cube-outline"
          title={joinDetails(load.loadNumber, load.material)}
          subtitle={joinDetails(formatDateTime(load.scheduledAt), load.jobName)}
          trailingIcon={load.id === attachedLoadId ? 'checkmark' : null}
          onPress={() => onSelect(load.id)}
        />
      ))}
    </>
  );
}

export const LoadSelector = memo(function LoadSelector({ ticketId, attachedLoad }) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const loads = useSelector(selectLoads);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (loads.length === 0 && !attachedLoad) return null;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function attachLoad(loadId) {
    setIsSheetOpen(false);
    dispatchWithErrorToast(attachDraftLoad({ ticketId, loadId }));
  }

  return (
    <>
      <Card style={styles.card}>
        <OptionRow
          icon={attachedLoad ? 'cube-outline' : 'link-outline'}
          title={attachedLoad?.loadNumber ?? translate('capture.load.attach')}
          subtitle={translate(attachedLoad ? 'capture.load.change' : 'capture.optional')}
          onPress={openSheet}
        />
      </Card>
      <ModalSheet
        isOpen={isSheetOpen}
        title={translate('capture.load.sheetTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        <LoadOptions loads={loads} attachedLoadId={attachedLoad?.id} onSelect={attachLoad} />
      </ModalSheet>
    </>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});

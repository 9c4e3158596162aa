import { useSelector } from 'react-redux';

import { NoticeBanner } from '../../../../components/ui';
import { translate } from '../../../../i18n';
import { selectTicketById } from '../../../../store/tickets/selectors';

function CorrectionNotice({ originalTicketId }) {
  const reason = useSelector((state) => selectTicketById(state, originalTicketId)?.rejectReason);
  return (
    <NoticeBanner
      isCompact
      title={translate('capture.notices.correction')}
      message={reason && translate('capture.notices.rejectReason', { reason })}
    />
  );
}

export function DraftNotices({ draft, isRestored, isDigitalAllowed }) {
  return (
    <>
      {isRestored && (
        <NoticeBanner isCompact icon="refresh" message={translate('capture.notices.restored')} />
      )}
      {draft.correctsTicketId && <CorrectionNotice originalTicketId={draft.correctsTicketId} />}
      {draft.values.digital && !isDigitalAllowed && (
        <NoticeBanner
          isAlert
          isCompact
          tone="warning"
          message={translate('capture.digital.turnedOff')}
        />
      )}
    </>
  );
}

import { useSelector } from 'react-redux';

import { NoticeBanner, ScreenContainer, StatusIndicator, TitleBar } from '../../../components/ui';
import { translate } from '../../../i18n';
import { selectLoadById, selectLoadRemoval } from '../../../store/loads/selectors';
import { DispatchNotesCard } from './DispatchNotesCard';
import { LoadActions } from './LoadActions';
import { LoadSummaryCard } from './LoadSummaryCard';
import { LoadTickets } from './LoadTickets';
import { getRemovalNotice } from './removalNotice';
import { UncachedLoad } from './UncachedLoad';
import { useRouteEstimate } from './useRouteEstimate';

function LoadDetail({ load, removal, onBack }) {
  const routeEstimate = useRouteEstimate(load);
  const isFullScreen = Boolean(onBack);
  return (
    <ScreenContainer
      isNarrow={isFullScreen}
      header={
        <TitleBar
          title={translate('loads.load')}
          titleNumber={load.loadNumber}
          onBack={onBack}
          trailing={<StatusIndicator status={removal?.reason ?? load.status} />}
        />
      }
      footer={
        <LoadActions
          load={load}
          isRemoved={Boolean(removal)}
          isFullScreen={isFullScreen}
          routeEstimate={routeEstimate}
        />
      }
    >
      {removal && <NoticeBanner isAlert {...getRemovalNotice(removal)} />}
      <LoadSummaryCard load={load} isRemoved={Boolean(removal)} routeEstimate={routeEstimate} />
      <DispatchNotesCard load={load} />
      <LoadTickets load={load} isRemoved={Boolean(removal)} />
    </ScreenContainer>
  );
}

/** Fills the screen when `onBack` is given, otherwise the detail pane of a tablet. */
export function LoadDetailPane({ loadId, onBack }) {
  const load = useSelector((state) => selectLoadById(state, loadId));
  const removal = useSelector((state) => selectLoadRemoval(state, loadId));

  if (load) {
    return <LoadDetail load={load} removal={removal} onBack={onBack} />;
  }
  return (
    <ScreenContainer isNarrow header={<TitleBar title={translate('loads.load')} onBack={onBack} />}>
      <UncachedLoad loadId={loadId} removal={removal} />
    </ScreenContainer>
  );
}

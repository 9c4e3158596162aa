import { STATUS_APPEARANCES } from '../../../components/ui';
import { translate } from '../../../i18n';

const REMOVAL_TITLE_KEYS = {
  cancelled: 'loads.detail.cancelledTitle',
  reassigned: 'loads.detail.reassignedTitle',
};

/** Returns the props that NoticeBanner and ListPlaceholder share, for a removed load. */
export function getRemovalNotice({ reason, cancelReason }) {
  const { tone, icon } = STATUS_APPEARANCES[reason];
  return {
    tone,
    icon,
    title: translate(REMOVAL_TITLE_KEYS[reason]),
    message: cancelReason ?? translate('loads.detail.removedMessage'),
  };
}

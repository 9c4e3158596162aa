import { useDispatch } from 'react-redux';

import { translate } from '../../i18n';
import { retryLaunch } from '../../store/launch/commands';
import { FatalErrorView } from './FatalErrorView';

export function StorageUnreadableScreen() {
  const dispatch = useDispatch();
  return (
    <FatalErrorView
      icon="file-tray-full-outline"
      title={translate('common.storageUnreadable.title')}
      message={translate('common.storageUnreadable.message')}
      action={{ label: translate('common.tryAgain'), onPress: () => dispatch(retryLaunch()) }}
    />
  );
}

import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusBarBackdrop } from '../../../components/StatusBarBackdrop';
import { ListPlaceholder, SplitView } from '../../../components/ui';
import { useIsLargeText, useIsWideLayout } from '../../../hooks';
import { translate } from '../../../i18n';
import { ROUTES } from '../../../navigation/routeNames';
import { LoadDetailPane } from '../detail/LoadDetailPane';
import { LoadList } from './LoadList';
import { LoadsHeader } from './LoadsHeader';
import { LoadsNotices } from './LoadsNotices';
import { useLoadGroups } from './useLoadGroups';
import { useLoadSelection } from './useLoadSelection';

export function LoadsScreen({ navigation }) {
  const isWide = useIsWideLayout();
  // With large text the header scrolls with the list, or it would leave no room for a card.
  const isHeaderScrollable = useIsLargeText();
  const { groups, loadIdsWithoutTicket, totals } = useLoadGroups();
  const [selectedLoadId, setSelectedLoadId] = useLoadSelection(groups);

  const openLoad = useCallback(
    (loadId) =>
      isWide ? setSelectedLoadId(loadId) : navigation.navigate(ROUTES.LOAD_DETAIL, { loadId }),
    [isWide, navigation, setSelectedLoadId],
  );

  const header = <LoadsHeader totals={totals} />;
  const list = (
    <>
      {!isHeaderScrollable && header}
      <LoadList
        groups={groups}
        loadIdsWithoutTicket={loadIdsWithoutTicket}
        selectedLoadId={isWide ? selectedLoadId : null}
        header={
          <>
            {isHeaderScrollable && header}
            <LoadsNotices />
          </>
        }
        onLoadPress={openLoad}
      />
    </>
  );
  const detail = selectedLoadId ? (
    <LoadDetailPane key={selectedLoadId} loadId={selectedLoadId} />
  ) : (
    <ListPlaceholder
      icon="map-outline"
      tone="neutral"
      title={translate('loads.detail.noSelectionTitle')}
      message={translate('loads.detail.noSelectionMessage')}
    />
  );

  return (
    <View style={styles.screen}>
      <SplitView list={list} detail={detail} />
      <StatusBarBackdrop />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  BottomActionBar,
  Button,
  ButtonRow,
  playImpactHaptic,
  useListPaneWidth,
} from '../../../components/ui';
import { getNextLoadStatus } from '../../../domain/loadProgress';
import { useIsNarrowLayout } from '../../../hooks';
import { translate } from '../../../i18n';
import { ROUTES } from '../../../navigation/routeNames';
import { changeLoadStatus } from '../../../store/loads/commands';
import { NavigateSheet } from './NavigateSheet';

// Mark Delivered replaces Mark Loaded at the same position, so a double tap would do both.
const DOUBLE_TAP_INTERVAL_MS = 700;
const SINGLE_ROW_MIN_WIDTH = 700;

const STATUS_ACTIONS = {
  loaded: { icon: 'cube', labelKey: 'loads.detail.markLoaded' },
  delivered: { icon: 'flag', labelKey: 'loads.detail.markDelivered' },
};

function StatusButton({ loadId, status, hasIcon }) {
  const dispatch = useDispatch();
  const [isDebouncing, setIsDebouncing] = useState(false);
  const { icon, labelKey } = STATUS_ACTIONS[status];

  useEffect(() => {
    if (!isDebouncing) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isDebouncing]);

  function handlePress() {
    setIsDebouncing(true);
    playImpactHaptic();
    dispatch(changeLoadStatus({ loadId, status }));
  }

  return (
    <Button
      variant="tonal"
      icon={hasIcon && icon}
      label={translate(labelKey)}
      disabled={isDebouncing}
      onPress={handlePress}
    />
  );
}

/** A removed load keeps Navigate, because a loaded truck may have to return to the pickup. */
export function LoadActions({ load, isRemoved, isFullScreen, routeEstimate }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { width } = useWindowDimensions();
  const listPaneWidth = useListPaneWidth();
  const isSingleRow = !isFullScreen && width - listPaneWidth >= SINGLE_ROW_MIN_WIDTH;
  const hasIcons = !useIsNarrowLayout();
  const nextStatus = !isRemoved && getNextLoadStatus(load.status);

  const captureButton = !isRemoved && (
    <Button
      icon="camera"
      label={translate('loads.detail.captureTicket')}
      onPress={() => navigation.navigate(ROUTES.TICKET_CAPTURE, { loadId: load.id })}
    />
  );

  return (
    <BottomActionBar isNarrow={isFullScreen}>
      <ButtonRow isProportional={!isSingleRow}>
        <Button
          variant="tonal"
          icon={hasIcons && 'navigate'}
          label={translate('loads.navigate.title')}
          onPress={() => setIsSheetOpen(true)}
        />
        {nextStatus && <StatusButton loadId={load.id} status={nextStatus} hasIcon={hasIcons} />}
        {isSingleRow && captureButton}
      </ButtonRow>
      {!isSingleRow && captureButton}
      <NavigateSheet
        load={load}
        routeEstimate={routeEstimate}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </BottomActionBar>
  );
}

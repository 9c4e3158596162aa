import { useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { DayGroupedList } from '../../components/dayList/DayGroupedList';
import {
  IconButton,
  PressableArea,
  ScreenContainer,
  ThemedText,
  TitleBar,
} from '../../components/ui';
import { groupByCalendarDay } from '../../domain/history';
import { useDispatchWithErrorToast } from '../../hooks';
import { translate } from '../../i18n';
import { getLinkedRoute } from '../../navigation/getLinkedRoute';
import { fetchOlderMessages, markMessagesRead } from '../../store/messages/commands';
import { selectHasOlderMessages, selectMessages } from '../../store/messages/selectors';
import { selectSyncStatus } from '../../store/sync/selectors';
import { SIZES, SPACING } from '../../theme';
import { MessageRow } from './MessageRow';

const TEXT_KEYS = {
  offline: 'messages.offline',
  failedTitle: 'messages.failedTitle',
  olderFailed: 'messages.olderFailed',
  olderOffline: 'messages.olderOffline',
};

/** Below this width, divided by the font scale, the text does not fit beside the title. */
const TEXT_BUTTON_MIN_WIDTH = 360;

function MarkAllReadButton({ onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const label = translate('messages.markAllRead');
  if (width / fontScale < TEXT_BUTTON_MIN_WIDTH) {
    return <IconButton icon="checkmark-done" label={label} onPress={onPress} />;
  }
  return (
    <PressableArea onPress={onPress} style={styles.markAllButton}>
      <ThemedText variant="captionStrong" color="primary">
        {label}
      </ThemedText>
    </PressableArea>
  );
}

export function NotificationsScreen({ navigation }) {
  const dispatch = useDispatch();
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const messages = useSelector(selectMessages);
  const hasOlderMessages = useSelector(selectHasOlderMessages);
  const syncStatus = useSelector((state) => selectSyncStatus(state, 'messages'));

  const dayGroups = useMemo(
    () => groupByCalendarDay(messages, (message) => message.sentAt),
    [messages],
  );
  const unreadIds = messages.filter((message) => !message.read).map((message) => message.id);
  const fetchOlderPage = useCallback(() => dispatch(fetchOlderMessages()), [dispatch]);

  const markRead = useCallback(
    (messageIds) => dispatchWithErrorToast(markMessagesRead({ messageIds })),
    [dispatchWithErrorToast],
  );

  const openMessage = useCallback(
    (message) => {
      if (!message.read) {
        markRead([message.id]);
      }
      const route = getLinkedRoute(message);
      if (route) {
        navigation.navigate(route.name, route.params);
      }
    },
    [markRead, navigation],
  );

  const renderMessage = useCallback(
    ({ item }) => <MessageRow message={item} onPress={openMessage} />,
    [openMessage],
  );

  const header = (
    <TitleBar
      title={translate('messages.title')}
      trailing={unreadIds.length > 0 && <MarkAllReadButton onPress={() => markRead(unreadIds)} />}
      onBack={() => navigation.goBack()}
    />
  );

  return (
    <ScreenContainer isNarrow isScrollable={false} header={header} contentStyle={styles.content}>
      <DayGroupedList
        testID="message-list"
        dayGroups={dayGroups}
        renderItem={renderMessage}
        syncStatus={syncStatus}
        hasOlderItems={hasOlderMessages}
        fetchOlderPage={fetchOlderPage}
        placeholder={{
          icon: 'notifications-outline',
          title: translate('messages.emptyTitle'),
          message: translate('messages.emptyMessage'),
        }}
        textKeys={TEXT_KEYS}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  // The first day heading has its own top padding.
  content: { marginTop: -SPACING.sm },
  markAllButton: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PhotoViewer } from '../../../components/tickets/PhotoViewer';
import { TicketPhoto } from '../../../components/tickets/TicketPhoto';
import { Icon, PressableArea, ThemedText } from '../../../components/ui';
import { translate } from '../../../i18n';
import { RADII, SPACING, useColors } from '../../../theme';

const ASPECT_RATIO = 1.7;
const MAX_HEIGHT = 300;

/** The ticket's photos, one a page. A press opens the photo in PhotoViewer. */
export function PhotoPager({ ticket }) {
  const colors = useColors();
  const { id: ticketId, photoKeys, isLocal } = ticket;
  const [pageWidth, setPageWidth] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);
  const pageSize = { width: pageWidth, height: Math.min(pageWidth / ASPECT_RATIO, MAX_HEIGHT) };

  return (
    <View onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)} style={styles.frame}>
      <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false}>
        {photoKeys.map((photoKey, photoIndex) => {
          const position = { number: photoIndex + 1, total: photoKeys.length };
          return (
            <PressableArea
              key={photoKey}
              aria-label={translate('tickets.photo.enlarge', position)}
              onPress={() => setViewerIndex(photoIndex)}
            >
              <TicketPhoto
                ticketId={ticketId}
                photoKey={photoKey}
                isLocal={isLocal}
                style={pageSize}
              />
              <View style={[styles.counter, { backgroundColor: colors.overlayScrim }]}>
                <Icon name="expand-outline" size={16} color="onOverlay" />
                {photoKeys.length > 1 && (
                  <ThemedText variant="captionStrong" color="onOverlay" maxFontSizeMultiplier={1.4}>
                    {translate('tickets.photo.counter', position)}
                  </ThemedText>
                )}
              </View>
            </PressableArea>
          );
        })}
      </ScrollView>
      {viewerIndex !== null && (
        <PhotoViewer
          ticketId={ticketId}
          photoKeys={photoKeys}
          isLocal={isLocal}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.input, overflow: 'hidden' },
  counter: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 32,
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.full,
  },
});

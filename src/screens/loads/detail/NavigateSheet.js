import { Platform, View } from 'react-native';

import { ModalSheet, OptionRow, Separator } from '../../../components/ui';
import { getDirectionsUrl } from '../../../domain/mapsUrls';
import { translate } from '../../../i18n';
import { useExternalLink } from './useExternalLink';

export function NavigateSheet({ load, routeEstimate, isOpen, onClose }) {
  const { pickup, delivery } = load;
  const openMaps = useExternalLink('loads.navigate.noMapsApp');

  function openDirections(sites) {
    onClose();
    openMaps(getDirectionsUrl({ platform: Platform.OS, ...sites }));
  }

  return (
    <ModalSheet isOpen={isOpen} title={translate('loads.navigate.title')} onClose={onClose}>
      <View>
        <OptionRow
          icon="cube"
          title={translate('loads.navigate.toPickup')}
          subtitle={pickup.name}
          onPress={() => openDirections({ destination: pickup })}
        />
        <Separator />
        <OptionRow
          icon="flag"
          title={translate('loads.navigate.toDelivery')}
          subtitle={delivery.name}
          onPress={() => openDirections({ destination: delivery })}
        />
        <Separator />
        <OptionRow
          icon="git-commit"
          title={translate('loads.navigate.pickupToDelivery')}
          subtitle={
            routeEstimate.isAvailable ? routeEstimate.text : translate('loads.navigate.wholeRoute')
          }
          onPress={() => openDirections({ origin: pickup, destination: delivery })}
        />
      </View>
    </ModalSheet>
  );
}

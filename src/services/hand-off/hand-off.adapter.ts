import {Linking, Platform} from 'react-native';
import type {HandOff} from './hand-off.service';

export const linkingHandOff: HandOff = {
  // "+234 (0) 803…" is dialled without its 0, and nothing but digits reaches the dialler.
  dial: phone =>
    Linking.openURL(
      `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`,
    ),
  showOnMap({lat, lng}, name) {
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `maps:?ll=${lat},${lng}&q=${label}`
        : `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    );
  },
};

import {Image} from 'react-native';
import mark from '../../assets/mark.png';

/** Lotseal's mark, white on its indigo disc. */
export function SealMark({size}: {size: number}) {
  return (
    <Image aria-hidden source={mark} style={{width: size, height: size}} />
  );
}

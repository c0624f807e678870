import {useCallback} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {Photo} from '../../../../../domain';
import {useWorkspace} from '../../../../services/services.context';
import {AppText, Icon} from '../../../../shared/components';
import {useLoaded} from '../../../../shared/hooks/useLoaded';
import {palette, tones} from '../../../../theme';

interface PhotoImageProps {
  photo: Photo;
  /** Shows all of it, where a thumbnail is cropped to fill its box. */
  whole?: boolean;
}

export function PhotoImage({photo, whole}: PhotoImageProps) {
  const {photos} = useWorkspace();
  const {value: uri, problem} = useLoaded(
    useCallback(() => photos.uriOf(photo), [photos, photo]),
  );
  if (uri) {
    return (
      <Image
        aria-hidden
        source={{uri}}
        resizeMode={whole ? 'contain' : 'cover'}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.absent]}>
      <Icon
        name={problem ? 'cloud-offline-outline' : 'image-outline'}
        color={tones.neutral.ink}
      />
      {problem && whole && (
        <AppText centred>This photo is not on the phone. {problem}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  absent: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.placeholder,
  },
});

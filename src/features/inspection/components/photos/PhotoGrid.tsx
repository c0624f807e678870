import {useState} from 'react';
import {Modal, StyleSheet} from 'react-native';
import type {Photo} from '../../../../../domain';
import {
  ActionButton,
  AppText,
  Line,
  LossPrompt,
  Tappable,
} from '../../../../shared/components';
import {momentWords} from '../../../../shared/utils/words.utils';
import {corner, palette, space} from '../../../../theme';
import {Darkroom} from './Darkroom';
import {PhotoImage} from './PhotoImage';

interface ViewerProps {
  photo: Photo;
  title: string;
  onClose(): void;
  onDelete?(photo: Photo): void;
}

function Viewer({photo, title, onClose, onDelete}: ViewerProps) {
  const [deleting, setDeleting] = useState(false);
  const footer = (
    <>
      <AppText kind="caption" color={palette.onBrand} centred>
        {momentWords(photo.takenAt)} · {photo.lat.toFixed(4)},{' '}
        {photo.lng.toFixed(4)}
      </AppText>
      {onDelete && (
        <ActionButton
          label="Delete photo"
          look="outline"
          icon="trash-outline"
          onPress={() => setDeleting(true)}
        />
      )}
    </>
  );
  return (
    <Modal statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Darkroom title={title} onClose={onClose} footer={footer}>
        <PhotoImage photo={photo} whole />
      </Darkroom>
      {deleting && (
        <LossPrompt
          title="Delete this photo?"
          message="It is taken out of this inspection."
          confirmLabel="Delete"
          onCancel={() => setDeleting(false)}
          onConfirm={() => {
            onClose();
            onDelete?.(photo);
          }}
        />
      )}
    </Modal>
  );
}

/** Thumbnails, each of which opens at full size. */
export function PhotoGrid({
  photos,
  onDelete,
}: {photos: Photo[]} & Pick<ViewerProps, 'onDelete'>) {
  const [viewing, setViewing] = useState(-1);
  const viewed = photos[viewing];
  return (
    <Line wrap>
      {photos.map((photo, index) => (
        <Tappable
          key={photo.id}
          aria-label={`View photo ${index + 1}`}
          onPress={() => setViewing(index)}
          style={styles.thumbnail}>
          <PhotoImage photo={photo} />
          <AppText kind="label" color={palette.onBrand} style={styles.number}>
            {index + 1}
          </AppText>
        </Tappable>
      ))}
      {viewed && (
        <Viewer
          photo={viewed}
          title={`Photo ${viewing + 1} of ${photos.length}`}
          onClose={() => setViewing(-1)}
          onDelete={onDelete}
        />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: '31%',
    aspectRatio: 1,
    alignItems: 'flex-start',
    borderRadius: corner.md,
    overflow: 'hidden',
  },
  number: {
    backgroundColor: palette.brandDark,
    borderBottomRightRadius: corner.md,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});

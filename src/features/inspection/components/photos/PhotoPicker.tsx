import {StyleSheet, View} from 'react-native';
import type {Photo} from '../../../../../domain';
import {
  FieldLabel,
  IconTile,
  Line,
  Tappable,
} from '../../../../shared/components';
import {corner, space} from '../../../../theme';
import {PhotoImage} from './PhotoImage';

interface PhotoPickerProps {
  label: string;
  photos: Photo[];
  chosenId: string | null;
  disabled: boolean;
  /** Tapping the chosen photo again gives null. */
  onChoose(id: string | null): void;
}

export function PhotoPicker({
  label,
  photos,
  chosenId,
  disabled,
  onChoose,
}: PhotoPickerProps) {
  return (
    <View style={styles.picker}>
      <FieldLabel label={label} />
      <Line wrap role="radiogroup" aria-label={label}>
        {photos.map((photo, index) => {
          const isChosen = photo.id === chosenId;
          return (
            <Tappable
              key={photo.id}
              role="radio"
              aria-label={`Photo ${index + 1}`}
              aria-checked={isChosen}
              disabled={disabled}
              onPress={() => onChoose(isChosen ? null : photo.id)}
              style={styles.choice}>
              <PhotoImage photo={photo} />
              {isChosen && (
                <IconTile name="checkmark" tone="final" size={32} round />
              )}
            </Tappable>
          );
        })}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: space.sm},
  choice: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    overflow: 'hidden',
  },
});

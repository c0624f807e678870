import type {ReactNode} from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {corner, palette, space} from '../../theme';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {IconTile, type IconName} from './Icon';
import {Line} from './Line';
import {Remark} from './Notice';
import {Foot} from './Page';

interface LossPromptProps {
  title: string;
  message: string;
  confirmLabel: string;
  icon?: IconName;
  problem?: string | null;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something is lost for good. */
export function LossPrompt({
  title,
  message,
  confirmLabel,
  icon = 'trash-outline',
  problem,
  onConfirm,
  onCancel,
}: LossPromptProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}>
      <View style={[styles.scrim, styles.centred]}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.words}>
          <View style={styles.disc}>
            <IconTile name={icon} tone="failure" size={64} round />
          </View>
          <AppText kind="heading" role="heading" centred>
            {title}
          </AppText>
          <AppText soft centred>
            {message}
          </AppText>
          <Remark tone="failure" text={problem} />
          <Line style={styles.answers}>
            <ActionButton
              label="Cancel"
              look="outline"
              fill
              onPress={onCancel}
            />
            <ActionButton
              label={confirmLabel}
              look="danger"
              fill
              onPress={onConfirm}
            />
          </Line>
        </ScrollView>
      </View>
    </Modal>
  );
}

interface FilterSheetProps {
  title: string;
  doneLabel: string;
  onClear(): void;
  onClose(): void;
  children: ReactNode;
}

export function FilterSheet({
  title,
  doneLabel,
  onClear,
  onClose,
  children,
}: FilterSheetProps) {
  const {top} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <View style={styles.scrim}>
        <View
          style={[styles.above, {minHeight: top + space.huge}]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={styles.sheet}>
          <ScrollView contentContainerStyle={styles.filters}>
            <AppText kind="heading" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <Foot>
            <Line>
              <ActionButton label="Clear" look="outline" onPress={onClear} />
              <ActionButton label={doneLabel} fill onPress={onClose} />
            </Line>
          </Foot>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: palette.scrim},
  centred: {
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.huge,
  },
  dialog: {
    flexGrow: 0,
    backgroundColor: palette.card,
    borderRadius: corner.xxl,
  },
  words: {gap: space.md, padding: space.xl},
  disc: {alignItems: 'center'},
  answers: {alignItems: 'stretch'},
  above: {flex: 1},
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.xxl,
    borderTopRightRadius: corner.xxl,
  },
  filters: {gap: space.lg, padding: space.lg, paddingTop: space.xl},
});

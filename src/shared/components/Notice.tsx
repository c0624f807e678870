import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {corner, palette, space, tones, type Tone} from '../../theme';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {IconButton} from './ActionButton';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Fill, Line} from './Line';

export interface NoticeWords {
  tone: Tone;
  title: string;
  message?: string;
}

const toneIcons: Record<Tone, IconName> = {
  brand: 'information-circle',
  neutral: 'information-circle',
  info: 'information-circle',
  waiting: 'warning',
  success: 'checkmark-circle',
  failure: 'alert-circle',
  final: 'ribbon',
  alarm: 'warning',
};

interface NoticeProps extends NoticeWords {
  icon?: IconName;
  onDismiss?(): void;
  children?: ReactNode;
}

/** A tinted box that screen readers announce when it changes. */
export function Notice({
  tone,
  title,
  message,
  icon,
  onDismiss,
  children,
}: NoticeProps) {
  const {ink, fill} = tones[tone];
  useAnnouncement(title);
  return (
    <View
      style={[
        styles.box,
        {backgroundColor: fill},
        tone === 'failure' && styles.edged,
      ]}>
      <Line top>
        <Icon name={icon ?? toneIcons[tone]} color={ink} />
        <Fill role="status" aria-live="polite">
          <AppText kind="strong" color={ink}>
            {title}
          </AppText>
          {message ? <AppText color={ink}>{message}</AppText> : null}
        </Fill>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              label={`Dismiss: ${title}`}
              icon="close"
              color={ink}
              onPress={onDismiss}
            />
          </View>
        )}
      </Line>
      {children}
    </View>
  );
}

interface RemarkProps {
  /** Nothing is drawn without one. */
  text: string | null | undefined;
  tone?: Exclude<Tone, 'final' | 'alarm'>;
  icon?: IconName;
}

/** One line beside a field or above a button: an error, a warning or a hint. */
export const Remark = memo(
  ({text, tone, icon = tone && toneIcons[tone]}: RemarkProps) => {
    const isFailure = tone === 'failure';
    useAnnouncement(isFailure ? text : null);
    if (!text) {
      return null;
    }
    const color = tone ? tones[tone].ink : palette.inkSoft;
    return (
      <Line
        top
        gap="xs"
        role={isFailure ? 'alert' : undefined}
        aria-live={isFailure ? 'polite' : undefined}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText kind={tone ? 'label' : 'caption'} color={color} fill>
          {text}
        </AppText>
      </Line>
    );
  },
);

const styles = StyleSheet.create({
  box: {borderRadius: corner.lg, gap: space.md, padding: space.md},
  edged: {borderColor: tones.failure.ink, borderWidth: 1},
  dismiss: {margin: -space.md, marginLeft: -space.sm},
});

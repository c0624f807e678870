import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {commodityWords} from '../utils/words.utils';
import {AppText} from './AppText';
import {IconTile} from './Icon';
import {Fill, Line} from './Line';
import {ListCard} from './Panel';
import {StatusPill, type Status} from './StatusPill';

interface LotCardProps {
  commodity: string;
  lotRef: string;
  status: Status;
  /** A second pill, beside the lot reference. */
  mark?: ReactNode;
  lines: string[];
  onPress(): void;
  children?: ReactNode;
}

/** A lot in a list, whether as a job or as a logbook entry. */
export function LotCard({
  commodity,
  lotRef,
  status,
  mark,
  lines,
  onPress,
  children,
}: LotCardProps) {
  return (
    <ListCard onPress={onPress}>
      <IconTile
        name={commodity === 'other' ? 'cube-outline' : 'leaf-outline'}
      />
      <Fill style={styles.words}>
        <Line wrap gap="xs" style={styles.spread}>
          <AppText kind="heading" style={styles.name}>
            {commodityWords(commodity)}
          </AppText>
          <StatusPill status={status} />
        </Line>
        <Line wrap gap="xs" style={styles.spread}>
          <AppText kind="label" style={styles.name}>
            {lotRef}
          </AppText>
          {mark}
        </Line>
        {lines.map((line, index) => (
          <AppText key={index} kind="caption" soft>
            {line}
          </AppText>
        ))}
        {children}
      </Fill>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  words: {gap: 1},
  spread: {justifyContent: 'space-between'},
  name: {maxWidth: '100%'},
});

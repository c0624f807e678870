import {StyleSheet, View} from 'react-native';
import {AppText, Fill, IconTile, statusLooks} from '../../../shared/components';
import {momentWords} from '../../../shared/utils/words.utils';
import {corner, palette, space} from '../../../theme';
import type {Milestone} from '../submission.words';

const DOT = 32;

export function Timeline({milestones}: {milestones: Milestone[]}) {
  return (
    <View role="list">
      {milestones.map(({state, label, at, detail}, index) => {
        const isLast = index === milestones.length - 1;
        return (
          <View key={label} role="listitem" style={styles.milestone}>
            <View style={styles.rail}>
              {state ? (
                <IconTile
                  name={statusLooks[state].icon}
                  tone={statusLooks[state].tone}
                  size={DOT}
                  round
                />
              ) : (
                <View style={styles.ahead} />
              )}
              {!isLast && <View style={styles.thread} />}
            </View>
            <Fill accessible style={!isLast && styles.spaced}>
              <AppText kind={state ? 'strong' : 'body'} soft={!state}>
                {label}
              </AppText>
              <AppText kind="caption" soft>
                {at ? momentWords(at) : detail}
              </AppText>
            </Fill>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  milestone: {flexDirection: 'row', gap: space.md},
  rail: {alignItems: 'center'},
  ahead: {
    width: DOT,
    height: DOT,
    borderColor: palette.outline,
    borderRadius: corner.round,
    borderStyle: 'dashed',
    borderWidth: 1.5,
  },
  thread: {flex: 1, width: 2, backgroundColor: palette.rule},
  spaced: {paddingBottom: space.lg},
});

import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {SECOND} from '../../../domain';
import {withdrawalNotice} from '../../features/jobs';
import {newsOf} from '../../features/submission';
import {useWorkspace} from '../../services/services.context';
import {Notice, type NoticeWords} from '../../shared/components';
import {stopAll} from '../../shared/utils/observable.utils';
import {cardShadow, corner, space} from '../../theme';
import {isShowingStatusOf} from '../navigation/navigator';

const config: ToastConfig = {
  notice: ({props, isVisible}: ToastConfigParams<NoticeWords>) =>
    isVisible && (
      <View role="alert" style={styles.toast}>
        <Notice tone={props.tone} title={props.title} />
      </View>
    ),
};

const show = (props: NoticeWords | null) =>
  props && Toast.show({type: 'notice', props});

/** Tells of a withdrawn job or a verdict, on whichever screen is open. */
export function Toasts() {
  const {jobs, logbook} = useWorkspace();
  useEffect(
    () =>
      stopAll([
        jobs.lastWithdrawn.subscribe(() => {
          const saved = jobs.lastWithdrawn.get();
          show(saved && withdrawalNotice(saved));
        }),
        logbook.lastNews.subscribe(() => {
          const entry = logbook.lastNews.get();
          show(
            entry && !isShowingStatusOf(entry.inspectionId)
              ? newsOf(entry)
              : null,
          );
        }),
      ]),
    [jobs, logbook],
  );
  return (
    <Toast
      type="notice"
      config={config}
      topOffset={useSafeAreaInsets().top + space.sm}
      visibilityTime={5 * SECOND}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    borderRadius: corner.lg,
    boxShadow: cardShadow,
    marginHorizontal: space.sm,
    pointerEvents: 'none',
  },
});

import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Tappable} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useRouter} from '../../../shared/navigation/routes';
import {palette, space, tones} from '../../../theme';
import {useLinkBanner} from '../hooks/useLinkBanner';

/** The offline state and the number of pending uploads. It opens the outbox. */
export const LinkBanner = memo(() => {
  const banner = useLinkBanner();
  const router = useRouter();
  useAnnouncement(banner?.title);
  const {ink, fill} = tones[banner?.tone ?? 'neutral'];
  return (
    <View aria-live="polite">
      {banner && (
        <Tappable
          accessibilityHint="Opens the outbox"
          onPress={() => router.navigate('Outbox')}
          style={[styles.banner, {backgroundColor: fill}]}>
          <Icon name={banner.icon} color={ink} />
          <AppText kind="strong" color={ink} fill>
            {banner.title}
          </AppText>
          <Icon name="chevron-forward" color={ink} />
        </Tappable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomColor: palette.rule,
    borderBottomWidth: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});

import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  AppText,
  Foot,
  Ground,
  Panel,
  Scroller,
} from '../../../shared/components';
import {space} from '../../../theme';

interface WelcomeCardProps {
  emblem: ReactNode;
  title: string;
  lead: string;
  children: ReactNode;
}

export function WelcomeCard({emblem, title, lead, children}: WelcomeCardProps) {
  return (
    <Ground>
      <StatusBar barStyle="dark-content" />
      <View style={{height: useSafeAreaInsets().top}} />
      <Scroller centred>
        <Panel>
          <View style={styles.card}>
            <View style={styles.head}>
              {emblem}
              <AppText kind="display" role="heading" centred>
                {title}
              </AppText>
              <AppText soft centred style={styles.lead}>
                {lead}
              </AppText>
            </View>
            {children}
          </View>
        </Panel>
      </Scroller>
      <Foot />
    </Ground>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.md, padding: space.sm},
  head: {alignItems: 'center', gap: space.sm, paddingVertical: space.sm},
  lead: {alignSelf: 'stretch'},
});

import {START_RADIUS_M} from '../../../../domain';
import {
  ActionButton,
  AppText,
  Icon,
  IconTile,
  Line,
  type IconName,
} from '../../../shared/components';
import {WelcomeCard} from '../components/WelcomeCard';
import {useLocationIntro} from '../hooks/useLocationIntro';

const uses: [IconName, string][] = [
  [
    'business-outline',
    `To show that an inspection began within ${START_RADIUS_M} m of the warehouse.`,
  ],
  ['camera-outline', 'To mark where each photo was taken.'],
  ['navigate-outline', 'To tell you how far away each job is.'],
];

export function LocationIntroScreen() {
  const {proceed} = useLocationIntro();
  return (
    <WelcomeCard
      emblem={<IconTile name="location" size={80} round />}
      title="Lotseal needs your location"
      lead="Your phone will ask next. Choose precise location. It is never used while the app is closed.">
      {uses.map(([icon, words]) => (
        <Line key={icon} top gap="md">
          <Icon name={icon} />
          <AppText fill>{words}</AppText>
        </Line>
      ))}
      <ActionButton label="Continue" onPress={proceed} />
    </WelcomeCard>
  );
}

import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { createStyles } from '@/theme';

import { formatTripDates, type TravelPlan } from './travel-plan';

export function TripSummary({ plan }: { plan: TravelPlan }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.panel}>
      <View style={styles.badge}>
        <Icon name="location" size={20} style={styles.tinted} />
      </View>
      <Column fill>
        <AppText variant="label">
          {plan.place.city}, {plan.place.country}
        </AppText>
        <AppText variant="secondary" style={styles.tinted}>
          {formatTripDates(plan)}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ isLargeText, radii, tints }) => ({
  panel: { padding: 10, borderRadius: radii.photo, backgroundColor: tints.green.fill },
  badge: {
    display: isLargeText ? 'none' : 'flex',
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tints.green.strongFill,
  },
  tinted: { color: tints.green.text },
}));

import { Platform } from 'react-native';

import type { ExactLocation, StayRequestSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { LinkedText } from '@/components/LinkedText';
import { openLink } from '@/components/open-link';
import { useAddToCalendar } from '@/hooks/use-add-to-calendar';
import { formatTimeOfDay } from '@/lib/format';
import { getShortName } from '@/lib/stay-format';
import type { CalendarEvent } from '@/platform/calendar';
import { useExactLocations } from '@/stores/exact-locations';
import { createStyles, useTheme } from '@/theme';

function openDirections({ lat, lng }: ExactLocation) {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });
  openLink(url);
}

/** Omits the arrival instructions: they can hold a door code, and calendars are often shared. */
function buildCalendarEvent(request: StayRequestSummary, location?: ExactLocation): CalendarEvent {
  const name = getShortName(request.otherMember);
  return {
    title: request.role === 'guest' ? `Staying with ${name} in ${request.city}` : `Hosting ${name}`,
    location: location && `${location.address}, ${request.city}`,
    firstDate: request.checkIn,
    lastDate: request.checkOut,
  };
}

/** Shows an accepted guest where to go, and reminds the host of what the guest can see. */
export function ArrivalCard({ request }: { request: StayRequestSummary }) {
  const { isLargeText } = useTheme();
  const addToCalendar = useAddToCalendar();
  const location = useExactLocations(
    ({ entries }) => entries.find(({ requestId }) => requestId === request.id)?.location,
  );
  const name = getShortName(request.otherMember);
  if (request.role === 'guest' && !location) return null;

  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          {!isLargeText && <IconTile icon="key-outline" />}
          <Column fill>
            <AppText selectable variant="row">
              {location?.address ?? `${name} has your address`}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {location ? 'Please keep this address private.' : 'It leaves their app when the stay ends.'}
            </AppText>
          </Column>
        </Row>
        {location && <ArrivalInstructions {...location} />}
        <Row wrap gap="sm">
          {location && (
            <Chip label="Directions" icon="navigate-outline" onPress={() => openDirections(location)} />
          )}
          <Chip
            label="Add to calendar"
            icon="calendar-outline"
            onPress={() => addToCalendar(buildCalendarEvent(request, location))}
          />
        </Row>
      </Column>
    </Card>
  );
}

function ArrivalInstructions({ checkInTime, arrivalInstructions }: ExactLocation) {
  const styles = useStyles();
  if (!checkInTime && !arrivalInstructions) return null;
  return (
    <Column gap="xxs" style={styles.instructions}>
      {checkInTime ? <AppText variant="label">Check in from {formatTimeOfDay(checkInTime)}</AppText> : null}
      {arrivalInstructions ? (
        <LinkedText selectable variant="secondary">
          {arrivalInstructions}
        </LinkedText>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  instructions: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
}));

import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { LinkedText } from '@/components/LinkedText';
import { SkeletonCircle, SkeletonLine } from '@/components/Skeleton';
import type { CachedStayRequest } from '@/hooks/use-stay-request';
import { createStyles } from '@/theme';

import { buildTimelineSteps, type TimelineStep } from './timeline-steps';

const MARKER_SIZE = 28;

export function Timeline({ request }: { request: CachedStayRequest }) {
  const steps = buildTimelineSteps(request);
  return (
    <Card>
      <View role="list" aria-label="Timeline">
        {steps.map((step, index) => (
          <TimelineRow key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}

export function TimelineSkeleton() {
  return (
    <Card>
      <Column gap="xl">
        {[0, 1, 2].map((index) => (
          <Row key={index} gap="md">
            <SkeletonCircle size={MARKER_SIZE} />
            <Column fill gap="sm">
              <SkeletonLine width="55%" />
              <SkeletonLine width="35%" />
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }) {
  const styles = useStyles();
  return (
    <Row role="listitem" gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.marker, styles[step.state]]}>
          <Icon name={step.icon} size={16} color={step.state === 'done' ? 'accentText' : 'textMuted'} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill gap="sm" style={[styles.content, !isLast && styles.spaced]}>
        <View accessible>
          <AppText variant="label">{step.title}</AppText>
          <AppText variant="secondary" color="textMuted">
            {step.detail}
          </AppText>
        </View>
        {step.note ? (
          <View style={styles.note}>
            <LinkedText variant="secondary">{step.note}</LinkedText>
          </View>
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.accent },
  closed: { backgroundColor: colors.surfaceMuted },
  upcoming: { borderWidth: 1, borderColor: colors.inputBorder },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.md },
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));

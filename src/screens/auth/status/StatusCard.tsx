import type { PropsWithChildren } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import type { Tone } from '@/components/tone';

type StatusCardProps = PropsWithChildren<{ icon: IconName; tone: Tone; title: string; message: string }>;

export function StatusCard({ icon, tone, title, message, children }: StatusCardProps) {
  return (
    <Card padding="xl">
      <Column gap="lg">
        <Column gap="sm" align="center">
          <IconTile large icon={icon} tone={tone} />
          <AppText role="heading" variant="section" align="center">
            {title}
          </AppText>
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        </Column>
        {children}
      </Column>
    </Card>
  );
}

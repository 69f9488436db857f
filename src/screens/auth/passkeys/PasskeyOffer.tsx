import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getSecurityOverviewOptions } from '@/api/generated/@tanstack/react-query.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SubmitButton, SubmitMessages } from '@/components/form';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/overlay';
import { RowLabel } from '@/components/RowLabel';
import { useAdapters } from '@/platform';
import { useTheme } from '@/theme';

import { dismissPasskeyOffer, usePasskeyOfferStore } from './passkey-offer-store';
import { useAddPasskey } from './use-add-passkey';

/** Offers a passkey once after an email sign-in, to a member who has none. */
export function PasskeyOffer() {
  const { passkeys } = useAdapters();
  const { isLargeText } = useTheme();
  const isDue = usePasskeyOfferStore((state) => state.isDue) && passkeys.isSupported();
  const { data: overview } = useQuery({ ...getSecurityOverviewOptions(), enabled: isDue });
  const { addPasskey, isAdding, errorMessage } = useAddPasskey();
  const passkeyCount = isDue ? overview?.passkeys.length : undefined;

  useEffect(() => {
    if (passkeyCount) dismissPasskeyOffer();
  }, [passkeyCount]);

  const footer = (
    <Column gap="xs">
      <SubmitMessages errorMessage={errorMessage} />
      <SubmitButton icon="finger-print" label="Add a passkey" busy={isAdding} onPress={addPasskey} />
      <Button variant="text" label="Not now" onPress={dismissPasskeyOffer} />
    </Column>
  );

  return (
    <Sheet
      visible={passkeyCount === 0}
      title="Skip the code next time"
      footer={footer}
      onClose={dismissPasskeyOffer}
    >
      <Row gap="md">
        {!isLargeText && <IconTile icon="flash-outline" />}
        <RowLabel label="Sign in with a glance" description="Use your face, fingerprint or screen lock." />
      </Row>
      <Row gap="md">
        {!isLargeText && <IconTile icon="shield-checkmark-outline" />}
        <RowLabel label="Safer than a code" description="A passkey works only with Porchlight." />
      </Row>
      <AppText variant="secondary" color="textMuted">
        You can also add one later, under Me › Passkeys and devices.
      </AppText>
    </Sheet>
  );
}

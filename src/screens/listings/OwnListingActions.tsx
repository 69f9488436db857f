import { useMutation } from '@tanstack/react-query';

import type { OwnListingSummary } from '@/api/generated';
import { pauseListingMutation, publishListingMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { type SheetAction, showActionSheet, showErrorToast, showToast } from '@/components/overlay';
import { useStackNavigation } from '@/navigation/stack';

import type { StepName } from './editor/steps';
import { invalidateListings } from './invalidate-listings';

function buildCallbacks(successMessage: string) {
  return {
    async onSuccess() {
      await invalidateListings();
      showToast(successMessage);
    },
    onError: showErrorToast,
  };
}

type OwnListingActionsProps = { listing: OwnListingSummary; onDelete: () => void };

export function OwnListingActions({ listing, onDelete }: OwnListingActionsProps) {
  const navigation = useStackNavigation();
  const pause = useMutation({ ...pauseListingMutation(), ...buildCallbacks('Listing paused') });
  const resume = useMutation({
    ...publishListingMutation(),
    ...buildCallbacks('Your listing is back in Explore'),
  });
  const { id: listingId, status } = listing;

  if (status === 'removed') {
    return <Button compact variant="danger" icon="trash-outline" label="Delete listing" onPress={onDelete} />;
  }

  function openEditor(step?: StepName) {
    navigation.navigate('ListingEditor', { listingId, step });
  }

  function showMenu() {
    const actions: SheetAction[] = [];
    if (status !== 'draft') {
      const onPress = () => navigation.navigate('Requests', { role: 'host' });
      actions.push({ label: 'See requests', icon: 'file-tray-outline', onPress });
    }
    if (status === 'published') {
      const onPress = () => pause.mutate({ path: { listingId } });
      actions.push({ label: 'Pause listing', icon: 'pause-circle-outline', onPress });
    }
    actions.push({ label: 'Delete listing', icon: 'trash-outline', destructive: true, onPress: onDelete });
    showActionSheet(actions, listing.title);
  }

  return (
    <Row gap="sm">
      <Column fill>
        <ButtonRow>
          <Button
            compact
            variant="outline"
            icon="create-outline"
            label={status === 'draft' ? 'Finish listing' : 'Edit'}
            onPress={() => openEditor()}
          />
          {status === 'published' && (
            <Button
              compact
              variant="outline"
              icon="calendar-outline"
              label="Dates"
              onPress={() => openEditor('dates')}
            />
          )}
          {status === 'paused' && (
            <Button
              compact
              variant="accent"
              label="Resume"
              busy={resume.isPending}
              onPress={() => resume.mutate({ path: { listingId } })}
            />
          )}
        </ButtonRow>
      </Column>
      <IconButton icon="ellipsis-horizontal" label={`More options for ${listing.title}`} onPress={showMenu} />
    </Row>
  );
}

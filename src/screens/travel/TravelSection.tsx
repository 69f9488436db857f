import { useViewer } from '@/stores/session';

import { OfferPrompt } from './OfferPrompt';
import type { TravelPlan } from './travel-plan';
import { TravelMatches } from './TravelMatches';

/** Below a travel plan: its matches for the traveller, and the means to make an offer for a host. */
export function TravelSection({ plan }: { plan: TravelPlan }) {
  const isOwn = plan.author.id === useViewer().id;
  return isOwn ? <TravelMatches plan={plan} /> : <OfferPrompt plan={plan} />;
}

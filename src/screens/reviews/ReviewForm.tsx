import { invalidateTags } from '@/api';
import { createReview, type ReviewInput, type StayRequest } from '@/api/generated';
import { zReviewInput } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { FormScreen, FormTextField, useFormField, useZodForm } from '@/components/form';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { showToast } from '@/components/overlay';
import { formatDate, formatDateRange, getFirstName, joinDetails } from '@/lib/format';
import { useStackNavigation } from '@/navigation/stack';

import { StarRatingField } from './StarRatingField';

export const REVIEW_FORM_TITLE = 'Leave a review';

function getWording({ role, otherMember }: StayRequest) {
  if (role === 'guest') {
    const name = otherMember.deleted ? 'your host' : getFirstName(otherMember.name);
    return {
      question: `How was your stay with ${name}?`,
      placeholder: 'What would you tell a fellow who is thinking of staying here?',
      audience: `Members see this on the listing and on ${name}’s profile.`,
    };
  }
  const name = otherMember.deleted ? 'your guest' : getFirstName(otherMember.name);
  return {
    question: `How was hosting ${name}?`,
    placeholder: 'What would you tell their next host?',
    audience: `Members see this on ${name}’s profile.`,
  };
}

export function ReviewForm({ request }: { request: StayRequest }) {
  const navigation = useStackNavigation();
  const form = useZodForm(zReviewInput, { rating: 0, text: '' }, { rating: 'Choose from 1 to 5 stars.' });
  const ratingField = useFormField(form, 'rating');
  const { question, placeholder, audience } = getWording(request);
  const deadline = request.lastReviewDate && `Open until ${formatDate(request.lastReviewDate, 'long')}`;

  async function postReview(body: ReviewInput) {
    await createReview({ path: { requestId: request.id }, body });
    showToast('Thank you. Your review is posted.');
    navigation.goBack();
    void invalidateTags('review', 'stay', 'member', 'explore', 'chat', 'notification');
  }

  return (
    <FormScreen
      form={form}
      header={<Header back="close" title={REVIEW_FORM_TITLE} subtitle={deadline} />}
      submitLabel="Post review"
      onSubmit={postReview}
    >
      <Card padding="lg">
        <Column gap="md">
          <Column align="center" gap="xs">
            <Avatar member={request.otherMember} size={72} />
            <AppText role="heading" variant="section" align="center">
              {question}
            </AppText>
            <AppText variant="secondary" color="textMuted" align="center">
              {joinDetails(request.city, formatDateRange(request.checkIn, request.checkOut))}
            </AppText>
          </Column>
          <StarRatingField {...ratingField} />
        </Column>
      </Card>
      <FormTextField
        multiline
        minLines={5}
        form={form}
        name="text"
        label="Your review"
        placeholder={placeholder}
        privacyNote={`${audience} It can’t be edited later.`}
      />
    </FormScreen>
  );
}

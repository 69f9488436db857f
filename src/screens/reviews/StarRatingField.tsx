import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { formatCount } from '@/lib/format';
import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles } from '@/theme';

const ratingLabels = ['Poor', 'Not great', 'Fine', 'Very good', 'Wonderful'];

type StarRatingFieldProps = { value?: number; onChange: (rating: number) => void; error?: string };

export function StarRatingField({ value = 0, onChange, error }: StarRatingFieldProps) {
  const styles = useStyles();

  function selectRating(rating: number) {
    playSelectionHaptic();
    onChange(rating);
  }

  return (
    <Column gap="xs">
      <Row role="radiogroup" aria-label="Rating" justify="center">
        {ratingLabels.map((label, index) => {
          const rating = index + 1;
          const isFilled = rating <= value;
          return (
            <AppPressable
              key={rating}
              role="radio"
              aria-label={`${formatCount(rating, 'star')}, ${label}`}
              aria-checked={rating === value}
              onPress={() => selectRating(rating)}
              style={styles.star}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={40}
                color={isFilled ? 'star' : 'inputBorder'}
              />
            </AppPressable>
          );
        })}
      </Row>
      {error ? (
        <AppText role="alert" variant="label" color="errorText" align="center">
          {error}
        </AppText>
      ) : (
        <AppText variant="label" color={value ? 'text' : 'textMuted'} align="center">
          {ratingLabels[value - 1] ?? 'Tap a star'}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({ star: { padding: spacing.xs } }));

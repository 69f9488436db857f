import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Layout';

type RowLabelProps = { label: string; description?: string; color?: ColorName };

/** The text of a row: a bold label over a muted description. It takes the row's remaining width. */
export function RowLabel({ label, description, color }: RowLabelProps) {
  return (
    <Column fill>
      <AppText variant="row" color={color}>
        {label}
      </AppText>
      {description ? (
        <AppText variant="secondary" color="textMuted">
          {description}
        </AppText>
      ) : null}
    </Column>
  );
}

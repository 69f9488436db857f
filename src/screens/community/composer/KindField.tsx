import { zPostKind } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { useFormField } from '@/components/form';
import { Column, Row } from '@/components/Layout';
import { useTheme } from '@/theme';

import { postKinds } from '../post-kinds';
import type { PostForm } from './post-form';

export function KindField({ form }: { form: PostForm }) {
  const { spacing } = useTheme();
  const { value, onChange } = useFormField(form, 'kind');
  return (
    <Column gap="xs">
      <Row
        wrap
        role="radiogroup"
        aria-label="Kind of post"
        style={{ columnGap: spacing.sm, rowGap: spacing.xs }}
      >
        {zPostKind.options.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={postKinds[kind].label}
            icon={postKinds[kind].icon}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </Row>
      <AppText variant="secondary" color="textMuted">
        {postKinds[value].purpose}
      </AppText>
    </Column>
  );
}

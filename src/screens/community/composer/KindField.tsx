import { zPostKind } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { useFormField } from '@/components/form';
import { Column, Row } from '@/components/Layout';
import { createStyles } from '@/theme';

import { postKinds } from '../post-kinds';
import type { PostForm } from './post-form';

export function KindField({ form }: { form: PostForm }) {
  const styles = useStyles();
  const { value, onChange } = useFormField(form, 'kind');
  return (
    <Column gap="sm">
      <Row wrap role="radiogroup" aria-label="Kind of post" style={styles.options}>
        {zPostKind.options.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={postKinds[kind].label}
            icon={postKinds[kind].icon}
            selected={kind === value}
            onPress={() => onChange(kind)}
            style={styles.option}
          />
        ))}
      </Row>
      <AppText variant="secondary" color="textMuted">
        {postKinds[value].purpose}
      </AppText>
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  options: { columnGap: spacing.sm, rowGap: spacing.xs },
  option: { flexGrow: 1 },
}));

import { useState } from 'react';
import { View } from 'react-native';

import type { ReportSnapshot } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { formatCount } from '@/lib/format';
import { createStyles } from '@/theme';

const MAX_UNCOLLAPSED_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 6;

/** The reported content as its reporter saw it. Links in it are not tappable. */
export function SnapshotCard({ snapshot, isEdited }: { snapshot: ReportSnapshot; isEdited: boolean }) {
  const styles = useStyles();
  const { title, text, photoKeys, deletedPhotoCount } = snapshot;
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_UNCOLLAPSED_LENGTH);

  return (
    <Card variant="muted">
      <Column gap="xs">
        {isEdited && (
          <AppText variant="overline" color="textMuted">
            After an edit
          </AppText>
        )}
        {title ? <AppText variant="label">{title}</AppText> : null}
        {text ? (
          <AppText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</AppText>
        ) : null}
        {isCollapsed && (
          <Button compact variant="text" label="Show all" onPress={() => setIsCollapsed(false)} />
        )}
        {photoKeys.length > 0 && (
          <View style={styles.photos}>
            <PhotoGrid photoKeys={photoKeys} />
          </View>
        )}
        {deletedPhotoCount > 0 && (
          <AppText variant="secondary" color="textMuted">
            {formatCount(deletedPhotoCount, 'photo')} deleted since the report
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ photos: { marginTop: spacing.xs } }));

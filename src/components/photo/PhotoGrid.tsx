import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, fixedColors } from '@/theme';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { MediaImage } from '../MediaImage';
import { describePhoto } from './PhotoCounter';
import { PhotoViewer } from './PhotoViewer';

/** By photo count. Each column lists the indexes of its photos, from top to bottom. */
const layouts = [
  { aspectRatio: 4 / 3, columns: [{ flex: 1, indexes: [0] }] },
  {
    aspectRatio: 2,
    columns: [
      { flex: 1, indexes: [0] },
      { flex: 1, indexes: [1] },
    ],
  },
  {
    aspectRatio: 5 / 3,
    columns: [
      { flex: 2, indexes: [0] },
      { flex: 1, indexes: [1, 2] },
    ],
  },
  {
    aspectRatio: 4 / 3,
    columns: [
      { flex: 1, indexes: [0, 2] },
      { flex: 1, indexes: [1, 3] },
    ],
  },
];

/** Each photo is a button that opens the viewer, so the grid must not be inside another control. */
export function PhotoGrid({ photoKeys }: { photoKeys: readonly string[] }) {
  const styles = useStyles();
  // Holds its own keys, so that the open viewer is unaffected when a list recycles this row.
  const [viewer, setViewer] = useState<{ photoKeys: readonly string[]; initialIndex: number }>();
  const visibleCount = Math.min(photoKeys.length, layouts.length);
  const hiddenCount = photoKeys.length - visibleCount;
  const layout = layouts[visibleCount - 1];
  if (!layout) return null;

  function renderTile(index: number) {
    const isThumbnail = visibleCount === 3 && index > 0;
    return (
      <AppPressable
        key={index}
        aria-label={describePhoto(index, photoKeys.length)}
        onPress={() => setViewer({ photoKeys, initialIndex: index })}
        style={styles.tile}
      >
        <MediaImage
          mediaKey={photoKeys[index]}
          size={isThumbnail ? 'small' : 'medium'}
          style={StyleSheet.absoluteFill}
        />
        {hiddenCount > 0 && index === visibleCount - 1 && (
          <View style={styles.overflow}>
            <AppText variant="title" style={styles.overflowCount}>
              +{hiddenCount}
            </AppText>
          </View>
        )}
      </AppPressable>
    );
  }

  return (
    <View>
      <View style={[styles.grid, { aspectRatio: layout.aspectRatio }]}>
        {layout.columns.map(({ flex, indexes }) => (
          <View key={indexes[0]} style={[styles.column, { flex }]}>
            {indexes.map(renderTile)}
          </View>
        ))}
      </View>
      {viewer && <PhotoViewer {...viewer} onClose={() => setViewer(undefined)} />}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  grid: { width: '100%', flexDirection: 'row', gap: 6 },
  column: { gap: 6 },
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.photo },
  overflow: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.backdrop,
  },
  overflowCount: { color: fixedColors.white },
}));

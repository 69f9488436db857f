import { useRecyclingState } from '@shopify/flash-list';
import { setStringAsync } from 'expo-clipboard';
import { memo } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { LinkedText } from '@/components/LinkedText';
import { type SheetAction, showActionSheet, showToast } from '@/components/overlay';
import { formatDateTime } from '@/lib/format';
import { playSelectionHaptic } from '@/lib/haptics';
import { useStackNavigation } from '@/navigation/stack';
import { createStyles } from '@/theme';

import { MessageCaption } from './MessageCaption';
import type { MessageItem } from './timeline';

/** A long press opens the message's actions. A tap reveals its time and a button for the same actions. */
export const MessageRow = memo(function MessageRow({
  memberName,
  ...item
}: MessageItem & { memberName: string }) {
  const styles = useStyles();
  const { navigate } = useStackNavigation();
  const [isSelected, setIsSelected] = useRecyclingState(false, [item.id]);
  const isOwn = item.status !== 'received';
  const hasCaption = isSelected || !item.continuesGroup;

  async function copyText() {
    await setStringAsync(item.text);
    showToast('Copied');
  }

  function showActions() {
    const { messageId } = item;
    const actions: SheetAction[] = [{ label: 'Copy', icon: 'copy-outline', onPress: copyText }];
    if (messageId && !isOwn) {
      const onPress = () => navigate('Report', { targetType: 'message', targetId: messageId });
      actions.push({ label: 'Report message', icon: 'flag-outline', onPress });
    }
    playSelectionHaptic();
    setIsSelected(false);
    showActionSheet(actions, formatDateTime(item.time));
  }

  return (
    <View style={[styles.row, isOwn && styles.ownRow, hasCaption && styles.groupEnd]}>
      {item.isRemoved ? (
        <View style={[styles.bubble, styles.removedBubble]}>
          <AppText variant="secondary" color="textMuted">
            An admin removed this message
          </AppText>
        </View>
      ) : (
        <View style={[styles.line, isOwn && styles.ownLine]}>
          {/* The text is the accessible element, so that a screen reader can reach its links. */}
          <AppPressable
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={() => setIsSelected(!isSelected)}
            onLongPress={showActions}
            style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}
          >
            <LinkedText
              color={isOwn ? 'primaryText' : 'text'}
              accessibilityHint={isOwn ? 'From you' : `From ${memberName}`}
              accessibilityActions={[{ name: 'options', label: 'Message options' }]}
              onAccessibilityAction={showActions}
            >
              {item.text}
            </LinkedText>
          </AppPressable>
          {isSelected && (
            <IconButton icon="ellipsis-horizontal" label="Message options" onPress={showActions} />
          )}
        </View>
      )}
      {hasCaption && <MessageCaption {...item} />}
    </View>
  );
});

const useStyles = createStyles(({ colors, isLargeText, radii, sizes, spacing, tints }) => ({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  groupEnd: { paddingBottom: 10 },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: isLargeText ? '92%' : '80%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  ownBubble: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    borderBottomRightRadius: radii.small,
  },
  receivedBubble: {
    backgroundColor: tints.blue.fill,
    borderColor: colors.selectedBorder,
    borderBottomLeftRadius: radii.small,
  },
  removedBubble: { borderColor: colors.inputBorder, borderStyle: 'dashed' },
}));

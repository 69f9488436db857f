import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { ScreenModal } from './ScreenModal';
import { SheetPanel } from './SheetPanel';

type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Actions that stay below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen, and leaves padding and scrolling to the children. Use it for a list. */
  fullHeight?: boolean;
  /** Keeps the sheet open while its request runs, so that a failure can be shown in it. */
  busy?: boolean;
  children: ReactNode;
};

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({
  visible,
  title,
  onClose,
  footer,
  fullHeight = false,
  busy = false,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  function closeSheet() {
    if (!busy) onClose();
  }

  return (
    <ScreenModal aria-label={title} onRequestClose={closeSheet}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <SheetPanel fullHeight={fullHeight} onClose={closeSheet}>
          <Row gap="md" style={styles.header}>
            <AppText role="heading" variant="section" maxScale={1.4} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={closeSheet} />
          </Row>
          {fullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SheetPanel>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  header: { padding: spacing.gutter, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));

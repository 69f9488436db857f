import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme';

import { HasFooterContext } from './content-padding';
import { OfflineBanner } from './OfflineBanner';

type ScreenProps = {
  header?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
  offlineMessage?: string;
  /** Lets a hero photo extend under the status bar. The offline banner then sits above the footer. */
  edgeToEdge?: boolean;
  /** Shrinks the content while the keyboard is open. Set it when the footer is a `MessageComposer`. */
  avoidKeyboard?: boolean;
};

export function Screen({
  header,
  footer,
  children,
  offlineMessage,
  edgeToEdge = false,
  avoidKeyboard = false,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = <OfflineBanner message={offlineMessage} />;
  const screen = (
    <View
      style={[
        styles.screen,
        { paddingTop: edgeToEdge ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {!edgeToEdge && banner}
      <HasFooterContext value={Boolean(footer)}>
        <View style={styles.content}>{children}</View>
      </HasFooterContext>
      {edgeToEdge && banner}
      {footer}
    </View>
  );
  if (!avoidKeyboard) return screen;

  return (
    // The keyboard covers the home indicator, so the footer's bottom inset may slide under it.
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {screen}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));

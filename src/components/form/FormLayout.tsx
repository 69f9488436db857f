import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useTheme } from '@/theme';

import { Footer } from '../Footer';
import { Column } from '../Layout';
import { Screen } from '../Screen';

type FormLayoutProps = {
  header: ReactNode;
  /** The content of the sticky footer. */
  footer: ReactNode;
  /** A new value scrolls back to the top, as each step of a multi-step form should. */
  scrollKey?: string | number;
  children: ReactNode;
};

/** Keeps the focused input visible above the footer and the keyboard. `FormScreen` adds the behaviour. */
export function FormLayout({ header, footer, scrollKey, children }: FormLayoutProps) {
  const { spacing } = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen
      header={header}
      offlineMessage="No connection. What you enter stays here."
      footer={
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</Footer>
      }
    >
      <KeyboardAwareScrollView
        key={scrollKey}
        bottomOffset={footerHeight + spacing.xl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <Column
          gap="lg"
          style={{ padding: spacing.gutter, paddingTop: spacing.md, paddingBottom: footerHeight }}
        >
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Backdrop } from './Backdrop';
import { resolveConfirmation, type Confirmation } from './overlay-store';
import { TopLayer } from './TopLayer';
import { useEntranceStyle } from './use-entrance-style';

function cancelConfirmation() {
  resolveConfirmation(false);
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
}: Confirmation) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle(16);
  return (
    <TopLayer label={title} onDismiss={cancelConfirmation}>
      <Backdrop onPress={cancelConfirmation} />
      <SafeAreaView style={styles.container}>
        <Animated.View style={[styles.dialog, entranceStyle]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="section" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText color="textMuted" align="center">
                {message}
              </AppText>
            ) : null}
            <Button
              label={confirmLabel}
              variant={destructive ? 'dangerFilled' : 'primary'}
              onPress={() => resolveConfirmation(true)}
              style={styles.confirmButton}
            />
            <Button label={cancelLabel} variant="outline" onPress={cancelConfirmation} />
          </ScrollView>
        </Animated.View>
      </SafeAreaView>
    </TopLayer>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  container: { flex: 1, justifyContent: 'center', padding: spacing.xl, pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: 20, paddingTop: spacing.xl },
  confirmButton: { marginTop: spacing.md },
}));

import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Wordmark } from '@/components/Wordmark';
import type { ScreenProps } from '@/navigation/stack';
import { createStyles, fixedColors } from '@/theme';

import { usePasskeySignIn } from '../passkeys/use-passkey-sign-in';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [signInWithPasskey, isSigningIn] = usePasskeySignIn((fallbackReason) =>
    navigation.navigate('SignInEmail', { fallbackReason }),
  );

  return (
    <LinearGradient
      colors={fixedColors.brandGradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={styles.fill}
    >
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Logo glow size={110} />
            <Column gap="md" align="center">
              <Wordmark large inverse />
              <AppText variant="cardTitle" align="center" maxScale={1.2} style={styles.tagline}>
                Stay with people from your{'\n'}own community.
              </AppText>
            </Column>
          </View>
          <Column gap="md">
            <Button
              variant="inverse"
              icon="mail-outline"
              label="Continue with email"
              onPress={() => navigation.navigate('SignInEmail')}
            />
            <Button
              variant="inverseOutline"
              icon="finger-print"
              label="Sign in with a passkey"
              busy={isSigningIn}
              onPress={signInWithPasskey}
            />
          </Column>
          <AppText variant="secondary" align="center" maxScale={1.4} style={styles.footnote}>
            New here? An admin reviews every application.
          </AppText>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: '25%',
  },
  tagline: { color: fixedColors.paleTeal, fontWeight: '400', letterSpacing: 0 },
  footnote: { color: fixedColors.paleTeal },
}));

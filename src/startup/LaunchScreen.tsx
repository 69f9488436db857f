import { Column } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { fixedColors } from '@/theme';

/** Looks like the native splash screen. */
export function LaunchScreen() {
  return (
    <Column
      fill
      accessible
      role="progressbar"
      aria-label="Opening Porchlight"
      align="center"
      justify="center"
      style={{ backgroundColor: fixedColors.navy }}
    >
      <Logo size={160} />
    </Column>
  );
}

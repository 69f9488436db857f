import { Field, OptionCards, type Option } from '@/components/form';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SegmentedControl, type Segment } from '@/components/SegmentedControl';
import { useAppearanceStore, useTheme, type ColorMode, type TextSize } from '@/theme';

import { AppearancePreview } from './AppearancePreview';

const colorModeOptions: Option<ColorMode>[] = [
  {
    value: 'system',
    label: 'System',
    description: 'Light or dark, as on your phone',
    icon: 'phone-portrait-outline',
  },
  { value: 'light', label: 'Light', description: 'Navy on warm cream', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', description: 'Easy on the eyes at night', icon: 'moon-outline' },
  {
    value: 'highContrast',
    label: 'High contrast',
    description: 'Black on white, with firm outlines',
    icon: 'contrast-outline',
  },
];

const textSizeOptions: Segment<TextSize>[] = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Default' },
  { value: 'large', label: 'Large' },
  { value: 'extraLarge', label: 'Largest' },
];

export function AppearanceScreen() {
  const { spacing } = useTheme();
  const { colorMode, setColorMode, textSize, setTextSize } = useAppearanceStore();

  return (
    <Screen header={<Header back title="Appearance" subtitle="Applies to this phone" />}>
      <ScrollContent contentContainerStyle={{ gap: spacing.lg }}>
        <AppearancePreview />
        <Field label="Text size" hint="On top of your phone’s own text size.">
          <SegmentedControl
            label="Text size"
            options={textSizeOptions}
            value={textSize}
            onChange={setTextSize}
          />
        </Field>
        <OptionCards label="Theme" options={colorModeOptions} value={colorMode} onChange={setColorMode} />
      </ScrollContent>
    </Screen>
  );
}

import { useStackNavigation } from '@/navigation/stack';

import { IconButton, type IconButtonProps } from './IconButton';

const appearances = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

type BackButtonProps = Pick<IconButtonProps, 'variant' | 'style'> & {
  kind?: keyof typeof appearances;
  /** Defaults to leaving the screen. */
  onPress?: () => void;
};

export function BackButton({ kind = 'back', onPress, ...buttonProps }: BackButtonProps) {
  const navigation = useStackNavigation();
  return (
    <IconButton {...appearances[kind]} onPress={onPress ?? (() => navigation.goBack())} {...buttonProps} />
  );
}

import { View } from 'react-native';
import { classes } from '@/theme';
import { Icon, Spinner } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { ground: 'bg-primary', tone: 'white' },
  secondary: { ground: 'bg-accent-tint', tone: 'accent' },
  plain: { ground: '', tone: 'accent' },
  danger: { ground: 'bg-bad-tint', tone: 'bad' },
  destructive: { ground: 'bg-alarm', tone: 'white' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  compact = false,
  busy = false,
  disabled = false,
  className,
  ...props
}) {
  const { ground, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={classes(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        compact ? 'min-h-11 px-4' : 'min-h-[50px] px-6',
        ground,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {busy ? (
        <Spinner tone={tone} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  disabled,
  className,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      className={classes(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant].ground,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={22} tone={tone ?? VARIANTS[variant].tone} />
    </Touchable>
  );
}

/** Goes in a Screen's `floating` slot. A list under it needs 96 px of room at its end. */
export function FloatingButton({ icon = 'plus', label, onPress }) {
  return (
    <View className="rounded-full" style={{ boxShadow: '0 6px 16px rgba(6, 42, 102, 0.35)' }}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        className="h-14 w-14 items-center justify-center rounded-full bg-primary"
      >
        <Icon name={icon} size={28} tone="white" />
      </Touchable>
    </View>
  );
}

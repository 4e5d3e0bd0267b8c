import { Text as NativeText } from 'react-native';
import { classes, TONES } from '@/theme';

const MONOSPACE = 'ios:font-mono-ios android:font-mono web:font-mono';
// A browser keeps text in a row as wide as its longest word, which pushes its neighbours out.
const MAY_NARROW = 'min-w-0';

const VARIANTS = {
  figure: 'font-heavy text-[36px] leading-[42px] tracking-[-1px]',
  title: 'font-heavy text-[22px] leading-[28px] tracking-[-0.4px]',
  heading: 'font-strong text-[17px] leading-[23px]',
  strong: 'font-strong text-[15px] leading-[21px]',
  body: 'font-regular text-[15px] leading-[21px]',
  label: 'font-strong text-[13px] leading-[18px]',
  detail: 'font-regular text-[13px] leading-[18px]',
  caption: 'font-strong text-[11px] leading-[15px]',
  code: `${MONOSPACE} text-[12px] leading-[19px]`,
  'code-large': `${MONOSPACE} text-[22px] leading-[30px] tracking-[2px]`,
};

export function Text({ variant = 'body', tone = 'ink', className, ...props }) {
  return (
    <NativeText
      className={classes(MAY_NARROW, VARIANTS[variant], TONES[tone].text, className)}
      {...props}
    />
  );
}

/** A heading over a group of cards or fields. */
export function SectionTitle({ children, className }) {
  return (
    <Text
      variant="label"
      tone="quiet"
      role="heading"
      aria-level={2}
      className={classes('px-1 pt-2', className)}
    >
      {children}
    </Text>
  );
}

import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { LIMITS } from '@domain/limits';
import { classes, useColours } from '@/theme';
import { IconButton } from './button';
import { Field, fieldBox, INPUT_TEXT } from './field';
import { Icon } from './icon';

/** For emails, codes and addresses, which a keyboard must not improve. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  icon,
  secret = false,
  trailing,
  className,
  onBlur,
  ...input
}) {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={hideLabel ? null : label} hint={hint} error={error} className={className}>
      <View className={fieldBox({ error, focused })}>
        {icon && <Icon name={icon} tone={focused ? 'accent' : 'quiet'} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colours.quiet}
          secureTextEntry={secret && !revealed}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={classes(INPUT_TEXT, input.multiline && 'min-h-28')}
          {...(secret && VERBATIM)}
          {...input}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            tone="quiet"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

export function SearchField({ label, value, onChangeText, ...props }) {
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      icon="magnify"
      enterKeyHint="search"
      maxLength={LIMITS.keywords}
      value={value}
      onChangeText={onChangeText}
      trailing={
        Boolean(value) && (
          <IconButton
            icon="close"
            label="Clear search"
            tone="quiet"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...VERBATIM}
      {...props}
    />
  );
}

import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { classes } from '@/src/utils/classes';

import { Button, type ButtonProps } from './Button';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { MAX_TEXT_SCALE, Text } from './Text';
import { usePalette } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'className' | 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where the place explains the field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Stands before the text, such as a currency sign. */
  prefix?: string;
  /** For an amount of money. */
  large?: boolean;
  /** A shortcut inside the box, at its right. */
  action?: ButtonProps;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  prefix,
  large,
  action,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const maxScale = large ? 1.4 : MAX_TEXT_SCALE;
  const restingEdge = focused ? 'border-accent' : 'border-edge';
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View
        className={classes(
          'flex-row items-center rounded-card bg-card',
          focused ? 'border-2' : 'border p-px',
          error ? 'border-danger' : restingEdge,
        )}
      >
        {prefix !== undefined && (
          <Text
            variant={large ? 'title' : 'strong'}
            maxFontSizeMultiplier={maxScale}
            color="muted"
            className="-mr-1.5 pl-3"
          >
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={maxScale}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          // A size with no line height: iOS sets a field's text off centre when given one.
          className={classes(
            'max-h-40 min-w-0 flex-1 p-3 text-ink web:outline-none',
            input.multiline && 'web:[field-sizing:content]',
            large ? 'text-[28px] font-bold' : 'text-[16px]',
            input.multiline && !hideLabel ? 'min-h-24' : 'min-h-target',
          )}
          {...input}
        />
        {action && <Button variant="secondary" className="m-1.5" {...action} />}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what I typed' : 'Show what I typed'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

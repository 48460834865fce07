import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';

import { classes } from '@/src/utils/classes';

import { FieldError } from './FieldError';
import { Text } from './Text';

/** Room for a whole pasted message, whose digits are then picked out. */
const MAX_PASTE_LENGTH = 200;

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  // iOS sends no touch, and so offers no Paste, to a view that is wholly transparent.
  input: {
    flex: 1,
    height: '100%',
    margin: 0,
    borderBottomWidth: 0,
    color: 'transparent',
    opacity: 0.02,
    // Wherever a tap lands, the caret is then after the last digit.
    fontSize: 1,
    textAlign: 'left',
  },
});

export interface CodeBoxesProps {
  label: string;
  length: number;
  value: string;
  onChange: (digits: string) => void;
  error?: string;
  autoFocus?: boolean;
  /** Lets the phone offer a code from a message that has just arrived. */
  fromMessage?: boolean;
}

/** One unseen cell takes typing and paste, which the library's separate cells would cut short. */
export function CodeBoxes({
  label,
  length,
  value,
  onChange,
  error,
  autoFocus = false,
  fromMessage,
}: CodeBoxesProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const caret = focused ? Math.min(value.length, length - 1) : undefined;
  const field = useRef<OTPTextView>(null);

  // Focus brings the boxes into view, where a small screen had them and their error out of sight.
  useEffect(() => {
    if (error) field.current?.inputs[0]?.focus();
  }, [error]);

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              className={classes(
                'h-16 flex-1 items-center justify-center rounded-card bg-card',
                index === caret ? 'border-2' : 'border',
                error ? 'border-danger' : index === caret ? 'border-accent' : 'border-edge',
              )}
            >
              <Text variant="title" tabular maxFontSizeMultiplier={1.6}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <OTPTextView
          ref={field}
          aria-label={label}
          inputCount={1}
          inputCellLength={MAX_PASTE_LENGTH}
          value={value}
          onChangeText={(typed) => onChange(typed.replace(/\D/g, '').slice(0, length))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          autoComplete={fromMessage ? 'one-time-code' : 'off'}
          keyboardType="number-pad"
          caretHidden
          containerStyle={styles.cover}
          textInputStyle={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

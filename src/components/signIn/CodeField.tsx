import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { TextInput } from '@/components/common/TextInput';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/formInputs';
import { createThemedStyles, radii, spacing } from '@/theme';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One transparent input above six cells, so that pasting and one-time-code autofill work. */
export function CodeField({ code, isInvalid, onChange, onSubmit }: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && index === code.length;
          return (
            <View key={index} style={[styles.cell, isInvalid && styles.invalid, isActive && styles.active]}>
              {isActive ? (
                <View style={styles.caret} />
              ) : (
                <Text variant="largeTitle" font="medium" maxFontSizeMultiplier={1.5}>
                  {code[index]}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={text => onChange(parseSignInCode(text))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  caret: { width: 2, height: 24, backgroundColor: colors.accent },
  // iOS delivers no touches to a view whose opacity is 0.01 or lower.
  input: { color: 'transparent', opacity: 0.02 },
}));

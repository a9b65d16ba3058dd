import { useState } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/common/Text';
import { TextInput } from '@/components/common/TextInput';
import { useToast } from '@/contexts/ToastContext';
import { parseDecimal } from '@/domain/viewer/units';
import { createThemedStyles, fonts, MIN_TOUCH_SIZE, radii, spacing, typeScale } from '@/theme';
import { OVERLAY_FONT_SCALE } from '@/theme/viewerTokens';

interface NumberFieldProps {
  /** The accessibility label. */
  label: string;
  /** The formatted value, shown while the field is not being edited. */
  text: string;
  prefix?: string;
  suffix?: string;
  /** Called when editing ends with a number. */
  onCommit: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function NumberField({ label, text, prefix, suffix, onCommit, style }: NumberFieldProps) {
  const styles = useStyles();
  const showToast = useToast();
  const [draft, setDraft] = useState<string | null>(null);

  function commitDraft(): void {
    if (draft === null) {
      return;
    }
    const value = parseDecimal(draft);
    setDraft(null);
    if (value === null) {
      showToast('Enter a number, such as 12.5', 'danger');
    } else {
      onCommit(value);
    }
  }

  const renderAffix = (affix?: string) =>
    affix !== undefined && (
      <Text variant="footnote" font="mono" color="textMuted" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
        {affix}
      </Text>
    );

  return (
    <View style={[styles.field, draft !== null && styles.edited, style]}>
      {renderAffix(prefix)}
      <TextInput
        aria-label={label}
        value={draft ?? text}
        // iOS's numeric pads have no minus sign and no return key.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
        enterKeyHint="done"
        autoCorrect={false}
        disableFullscreenUI
        selectTextOnFocus
        maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
        onChangeText={setDraft}
        onBlur={commitDraft}
        style={styles.input}
      />
      {renderAffix(suffix)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  edited: { borderColor: colors.accent },
  input: { fontFamily: fonts.mono, fontSize: typeScale.footnote.fontSize, textAlign: 'right' },
}));

import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '@/contexts/PlatformContext';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';

interface ToolSliderProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to stepCount. */
  step: number;
  stepCount: number;
  /** What a screen reader says for the current step. */
  valueText: string;
  onChange: (step: number) => void;
}

export function ToolSlider({ label, step, stepCount, valueText, onChange }: ToolSliderProps) {
  const { colors, scheme } = useTheme();
  const { triggerHaptic } = usePlatform();
  // The native slider owns its thumb during a drag. Values that are echoed back arrive late and make it jump.
  const [stepAtDragStart, setStepAtDragStart] = useState<number | null>(null);

  function handleChange(newStep: number): void {
    if (newStep !== step && (newStep === 0 || newStep === stepCount)) {
      triggerHaptic('impact');
    }
    onChange(newStep);
  }

  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={stepAtDragStart ?? step}
      step={1}
      maximumValue={stepCount}
      tapToSeek
      thumbSize={24}
      thumbTintColor={scheme === 'dark' ? colors.text : colors.accent}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      onSlidingStart={() => setStepAtDragStart(step)}
      onValueChange={handleChange}
      onSlidingComplete={() => setStepAtDragStart(null)}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});

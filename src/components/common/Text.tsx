import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fonts, typeScale, useTheme, type ColorName } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  font?: keyof typeof fonts;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', font = 'regular', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typeScale[variant], { fontFamily: fonts[font], color: colors[color], textAlign: align }, style]}
    />
  );
}

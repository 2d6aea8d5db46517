import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import type {ColorName} from '../theme/colors';
import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '../theme/typography';
import {useTheme} from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isFlexible,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles[variant],
        isFlexible ? styles.flexible : styles.shrinkable,
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fontFamilies[weight]},
        style,
      ]}
    />
  );
}

/** Small secondary text. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({
  ...textVariants,
  flexible: {flex: 1},
  shrinkable: {flexShrink: 1},
});

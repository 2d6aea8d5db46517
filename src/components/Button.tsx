import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import type {ColorName} from '../theme/colors';
import {MIN_TOUCH_SIZE, radii} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {useAsyncAction} from '../utils/useAsyncAction';

export interface ActionProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores taps. */
  onPress: () => unknown;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

const VARIANT_COLOR_NAMES = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primaryTint', foreground: 'primary'},
  danger: {background: 'dangerTint', foreground: 'danger'},
  accent: {background: 'accent', foreground: 'onAccent'},
} as const;

interface ButtonFrameProps extends ActionProps {
  color: ColorName;
  isCompact?: boolean;
  style: StyleProp<ViewStyle>;
}

function ButtonFrame(props: ButtonFrameProps): ReactElement {
  const {label, icon, color, isCompact, accessibilityLabel = label} = props;
  const {colors} = useTheme();
  const {runAction, isRunning} = useAsyncAction(props.onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isRunning}
      onPress={runAction}
      style={[styles.frame, props.style]}>
      {isRunning && <ActivityIndicator color={colors[color]} />}
      {!isRunning && icon && <Icon icon={icon} size={isCompact ? 16 : 20} color={color} />}
      <AppText variant={isCompact ? 'body' : 'heading'} weight="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ButtonProps extends ActionProps {
  variant?: keyof typeof VARIANT_COLOR_NAMES;
  isCompact?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
}

export function Button({variant = 'primary', isFlexible, ...props}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLOR_NAMES[variant];
  return (
    <ButtonFrame
      {...props}
      color={foreground}
      style={[
        props.isCompact ? styles.compact : styles.regular,
        isFlexible && styles.flexible,
        {backgroundColor: colors[background]},
      ]}
    />
  );
}

export function TextButton({
  color = 'primary',
  ...props
}: ActionProps & {color?: ColorName}): ReactElement {
  return <ButtonFrame {...props} color={color} isCompact style={styles.text} />;
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 4,
  },
  regular: {
    minWidth: 128,
    minHeight: 52,
    gap: 8,
    paddingHorizontal: 20,
    borderRadius: radii.button,
  },
  compact: {paddingHorizontal: 12, borderRadius: radii.input},
  flexible: {flexGrow: 1, flexShrink: 1},
  text: {alignSelf: 'flex-start', justifyContent: 'flex-start', minWidth: MIN_TOUCH_SIZE},
});

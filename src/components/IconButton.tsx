import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {Icon} from './Icon';
import {Touchable} from './Touchable';
import type {ColorName} from '../theme/colors';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import {createThemedStyles} from '../theme/useTheme';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  /** The default suits the navy header. */
  color?: ColorName;
  /** Draws a translucent disc behind the icon, for the main action of a header. */
  isFilled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const {icon, accessibilityLabel, onPress, color = 'onHeader', isFilled} = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}>
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {backgroundColor: colors.headerInset},
}));

import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {AppText} from './AppText';
import type {ActionProps} from './Button';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Touchable} from './Touchable';
import type {ColorName} from '../theme/colors';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import {COMPACT_MAX_FONT_SCALE} from '../theme/typography';
import {createThemedStyles} from '../theme/useTheme';

interface PillButtonProps extends ActionProps {
  trailingIcon?: LucideIcon;
  color?: ColorName;
  isOnHeader?: boolean;
}

export function PillButton(props: PillButtonProps): ReactElement {
  const {label, icon, trailingIcon, isOnHeader, accessibilityLabel = label, onPress} = props;
  const styles = useStyles();
  const color = isOnHeader ? 'onHeader' : (props.color ?? 'primary');
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <Row gap={6} style={[styles.pill, isOnHeader ? styles.onHeader : styles.onBackground]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText weight="semibold" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pill: {minHeight: 36, paddingHorizontal: 12, borderRadius: 18},
  onHeader: {backgroundColor: colors.headerInset},
  onBackground: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border},
}));

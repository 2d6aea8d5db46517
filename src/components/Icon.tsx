import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, type Tone, toneColorNames} from '../theme/colors';
import {radii} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`, so that the bundle holds only that icon. */
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({icon: Glyph, size = 20, color = 'textSecondary'}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useTheme().colors[color]} />
    </View>
  );
}

/** An icon on a tinted square, for the start of a list row. */
export function IconTile({icon, tone = 'primary'}: {icon: LucideIcon; tone?: Tone}): ReactElement {
  const {foreground, background} = toneColorNames[tone];
  return (
    <View style={[styles.tile, {backgroundColor: useTheme().colors[background]}]}>
      <Icon icon={icon} size={18} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

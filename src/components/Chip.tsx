import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Caption} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';
import {type Tone, toneColorNames} from '../theme/colors';
import {radii} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({label, tone = 'neutral', icon}: ChipProps): ReactElement {
  const {foreground, background} = toneColorNames[tone];
  return (
    <Row gap={4} style={[styles.chip, {backgroundColor: useTheme().colors[background]}]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Caption weight="medium" color={foreground} style={styles.label}>
        {label}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 3, borderRadius: radii.chip},
  label: {fontSize: 12},
});

import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {FieldFrame} from './FieldFrame';
import {type FieldProps, useField} from './useField';
import {NARROW_SCREEN_WIDTH, radii} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface SegmentedFieldProps<Value> extends FieldProps {
  options: readonly {value: Value; label: string; icon?: LucideIcon}[];
  onChange?: (value: Value) => void;
}

export function SegmentedField<Value>(props: SegmentedFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const {value, setValue, error, frameRef} = useField<Value>(props.name);
  const {width, fontScale} = useWindowDimensions();
  const hasRoomForIcons = width / fontScale >= NARROW_SCREEN_WIDTH;
  return (
    <FieldFrame ref={frameRef} label={props.label} hint={props.hint} error={error}>
      <View role="radiogroup" aria-label={props.label} style={styles.track}>
        {props.options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              hitSlop={{top: 2, bottom: 2}}
              onPress={() => {
                setValue(option.value);
                props.onChange?.(option.value);
              }}
              style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && hasRoomForIcons && (
                <Icon icon={option.icon} size={15} color={color} />
              )}
              <AppText weight={isSelected ? 'semibold' : 'medium'} color={color} align="center">
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {flexDirection: 'row', padding: 3, borderRadius: 12, backgroundColor: colors.inset},
  segment: {
    flex: 1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.input,
  },
  selected: {backgroundColor: colors.surface, boxShadow: '0 1px 3px rgba(7, 19, 31, 0.18)'},
}));

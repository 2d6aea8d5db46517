import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {changeDegrees, type CoordinateValues} from './coordinateValues';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {NumberInput, InputBox} from '../../../components/form/InputBox';
import {useField} from '../../../components/form/useField';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {createThemedStyles} from '../../../theme/useTheme';
import {AXES, type Axis} from '../../../utils/positionFormat';

/** Degrees, minutes and a hemisphere toggle, because the decimal pad has no space or minus key. */
export function CoordinateField({axis}: {axis: Axis}): ReactElement {
  const styles = useStyles();
  const {value, setValue, error, frameRef} = useField<CoordinateValues>(axis);
  const [isFocused, setIsFocused] = useState(false);
  const {label, positive, negative} = AXES[axis];
  const hemisphere = value.isNegative ? negative : positive;
  const inputProps = {
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };

  return (
    <FieldFrame ref={frameRef} label={label} error={error}>
      <InputBox isFocused={isFocused} hasError={error !== undefined}>
        <View style={styles.parts}>
          <NumberInput
            {...inputProps}
            aria-label={`${label} degrees`}
            placeholder="deg"
            value={value.degrees}
            onChangeText={text => setValue(changeDegrees(value, text))}
            style={[styles.input, {flexGrow: Math.max(3, value.degrees.length)}]}
          />
          <AppText color="textSecondary">°</AppText>
          <View style={styles.divider} />
          <NumberInput
            {...inputProps}
            aria-label={`${label} minutes`}
            placeholder="min"
            value={value.minutes}
            onChangeText={minutes => setValue({...value, minutes})}
            style={[styles.input, styles.minutes]}
          />
          <AppText color="textSecondary">′</AppText>
          <Touchable
            aria-label={`${label} hemisphere: ${hemisphere}`}
            onPress={() => setValue({...value, isNegative: !value.isNegative})}
            style={styles.hemisphereTarget}>
            <AppText weight="semibold" color="primary" align="center" style={styles.hemisphere}>
              {hemisphere}
            </AppText>
          </Touchable>
        </View>
      </InputBox>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  parts: {flex: 1, flexDirection: 'row', alignItems: 'center', marginHorizontal: -11},
  input: {textAlign: 'right'},
  minutes: {flexGrow: 3.3},
  divider: {alignSelf: 'stretch', width: 1, marginLeft: 4, backgroundColor: colors.border},
  hemisphereTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hemisphere: {
    minWidth: 30,
    paddingVertical: 5,
    borderRadius: 7,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
}));

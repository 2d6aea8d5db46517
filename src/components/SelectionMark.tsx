import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, useTheme} from '../theme/useTheme';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function SelectionMark({shape, isSelected}: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && shape === 'radio' && <View style={styles.dot} />}
      {isSelected && shape === 'checkbox' && (
        <Check size={15} strokeWidth={3} color={colors.onPrimary} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checkbox: {borderRadius: 6},
  radio: {borderRadius: 11},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.onPrimary},
}));

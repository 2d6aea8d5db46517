import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, TextInput} from 'react-native';

import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Layout';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import {fontFamilies, MAX_FONT_SCALE} from '../theme/typography';
import {useTheme} from '../theme/useTheme';

interface SearchInputProps {
  value: string;
  onChange: (text: string) => void;
  placeholder: string;
  isOnHeader?: boolean;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  const {value, onChange, placeholder, isOnHeader} = props;
  const {colors} = useTheme();
  const hintColor = isOnHeader ? 'onHeaderSecondary' : 'textSecondary';
  return (
    <Row style={[styles.box, {backgroundColor: isOnHeader ? colors.headerInset : colors.inset}]}>
      <Icon icon={Search} size={18} color={hintColor} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors[hintColor]}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, {color: isOnHeader ? colors.onHeader : colors.text}]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color={hintColor}
          accessibilityLabel="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {paddingLeft: 12, borderRadius: 12},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
  },
});

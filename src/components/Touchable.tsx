import type {ReactElement} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

const PRESSED_STYLE = {opacity: 0.6};

/** A pressable area that dims while pressed. Its role is `button` unless given. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>}): ReactElement {
  return (
    <Pressable role="button" {...props} style={({pressed}) => [style, pressed && PRESSED_STYLE]} />
  );
}

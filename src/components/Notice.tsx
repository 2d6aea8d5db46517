import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Caption} from './AppText';
import {type ActionProps, TextButton} from './Button';
import {Icon} from './Icon';
import {Row, Stack} from './Layout';
import {Touchable} from './Touchable';
import {type Tone, toneColorNames} from '../theme/colors';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  /** Bold, on the same line as `message`. */
  title?: string;
  message?: string;
  /** Text buttons under the message. Not combined with `onPress`. */
  actions?: ActionProps[];
  /** Adds a chevron and makes the whole notice a button. */
  onPress?: () => void;
}

export function Notice(props: NoticeProps): ReactElement {
  const {tone = 'neutral', icon = Info, title, message, actions = [], onPress} = props;
  const {foreground, background} = toneColorNames[tone];
  const style = [styles.notice, {backgroundColor: useTheme().colors[background]}];
  const content = (
    <Row align="flex-start">
      <Icon icon={icon} size={18} color={foreground} />
      <Stack isFlexible>
        <Caption color={foreground}>
          {title !== undefined && (
            <Caption weight="semibold" color={foreground}>
              {title}
            </Caption>
          )}
          {title && message ? ` ${message}` : message}
        </Caption>
        {actions.length > 0 && (
          <Row canWrap gap={20} rowGap={0} style={styles.actions}>
            {actions.map(action => (
              <TextButton key={action.label} {...action} color={foreground} />
            ))}
          </Row>
        )}
      </Stack>
      {onPress && <Icon icon={ChevronRight} size={18} color={foreground} />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: 12, borderRadius: 12},
  actions: {marginBottom: -10},
});

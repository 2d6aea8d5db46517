import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText, Caption} from './AppText';
import {Icon, IconTile} from './Icon';
import {Stack} from './Layout';
import {Touchable} from './Touchable';
import type {Tone} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {useAsyncAction} from '../utils/useAsyncAction';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  /** While a returned promise is pending, the row shows progress and ignores taps. */
  onPress?: () => unknown;
  /** Set to false for a row that acts instead of navigating. */
  hasChevron?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {title, subtitle, icon, tone, onPress, hasChevron = onPress !== undefined} = props;
  const {colors} = useTheme();
  const {runAction, isRunning} = useAsyncAction(() => onPress?.());
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : props.leading}
      <Stack isFlexible align="flex-start">
        <AppText weight="medium" style={styles.text}>
          {title}
        </AppText>
        {subtitle !== undefined && <Caption style={styles.text}>{subtitle}</Caption>}
        {props.children}
      </Stack>
      {props.trailing}
      {isRunning && <ActivityIndicator color={colors.primary} />}
      {!isRunning && hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={runAction} aria-busy={isRunning} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12},
  text: {maxWidth: '100%'},
});

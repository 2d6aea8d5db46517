import type {ReactElement, ReactNode} from 'react';
import {
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER} from '../theme/metrics';
import {createThemedStyles, useTheme} from '../theme/useTheme';
import {useAsyncAction} from '../utils/useAsyncAction';

export function Screen({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().screen}>{children}</View>;
}

interface ScrollProps {
  contentContainerStyle: Pick<ViewStyle, 'padding' | 'paddingBottom'>;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
}

/** Padding that clears the home indicator, and pull to refresh, for a scroll view or a list. */
export function useScrollProps(onRefresh?: () => unknown): ScrollProps {
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const {runAction, isRunning} = useAsyncAction(() => onRefresh?.());
  return {
    contentContainerStyle: {padding: GUTTER, paddingBottom: GUTTER + bottom},
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={runAction}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => unknown;
}

/** A scrolling column of cards. */
export function ScrollContent({children, onRefresh}: ScrollContentProps): ReactElement {
  const styles = useStyles();
  const {contentContainerStyle, refreshControl} = useScrollProps(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentContainerStyle, styles.column]}>
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main action above the home indicator. */
export function BottomBar({children}: {children: ReactNode}): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + 4, 12);
  return <View style={[useStyles().bottomBar, {paddingBottom}]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {flexGrow: 1, gap: 12},
  bottomBar: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

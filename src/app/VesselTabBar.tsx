import type {MaterialTopTabBarProps} from '@react-navigation/material-top-tabs';
import type {ReactElement} from 'react';
import {Animated, useWindowDimensions, View} from 'react-native';

import {AppText} from '../components/AppText';
import {Touchable} from '../components/Touchable';
import {SyncBanner} from '../features/syncStatus/SyncBanner';
import {COMPACT_MAX_FONT_SCALE} from '../theme/typography';
import {createThemedStyles} from '../theme/useTheme';

/** Continues the navy header, with an indicator that follows a swipe. */
export function VesselTabBar(props: MaterialTopTabBarProps): ReactElement {
  const {state, descriptors, navigation, position} = props;
  const styles = useStyles();
  const width = useWindowDimensions().width / state.routes.length;
  const transform = [{translateX: Animated.multiply(position, width)}];
  return (
    <>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({key, name}, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <AppText
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onHeader' : 'onHeaderSecondary'}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {descriptors[key]?.options.title ?? name}
              </AppText>
            </Touchable>
          );
        })}
        <Animated.View style={[styles.indicator, {width, transform}]} />
      </View>
      <SyncBanner />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', backgroundColor: colors.header},
  tab: {flex: 1, minHeight: 44, paddingBottom: 6, justifyContent: 'center'},
  indicator: {position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.accent},
}));

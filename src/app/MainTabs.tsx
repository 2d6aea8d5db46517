import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import Ship from 'lucide-react-native/icons/ship';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SettingsScreen} from './SettingsScreen';
import {canViewFleetReport} from '../../core/permissions/permissions';
import {Caption} from '../components/AppText';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {FleetScreen} from '../features/fleet/FleetScreen';
import {FleetReportScreen} from '../features/fleetReport/FleetReportScreen';
import {useCurrentUser} from '../features/session/sessionContext';
import {COMPACT_MAX_FONT_SCALE} from '../theme/typography';
import {createThemedStyles} from '../theme/useTheme';
import type {MainTabParams} from '../utils/routes';

const Tabs = createBottomTabNavigator<MainTabParams>();

const TAB_ITEMS: {name: keyof MainTabParams; label: string; icon: LucideIcon}[] = [
  {name: 'Fleet', label: 'Fleet', icon: Ship},
  {name: 'FleetReport', label: 'Fleet report', icon: ChartColumn},
  {name: 'Settings', label: 'Settings', icon: Settings},
];

function MainTabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TAB_ITEMS.filter(({name}) => state.routeNames.includes(name)).map(({name, label, icon}) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <Icon icon={icon} size={24} color={color} />
            <Caption
              color={color}
              weight={isSelected ? 'semibold' : 'medium'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {label}
            </Caption>
          </Touchable>
        );
      })}
    </View>
  );
}

export function MainTabs(): ReactElement {
  const user = useCurrentUser();
  return (
    <Tabs.Navigator
      tabBar={props => <MainTabBar {...props} />}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Fleet" component={FleetScreen} />
      {canViewFleetReport(user) && <Tabs.Screen name="FleetReport" component={FleetReportScreen} />}
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6},
}));

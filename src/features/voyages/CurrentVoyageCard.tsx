import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Line, Svg} from 'react-native-svg';

import {formatEtsShare} from './voyageShare';
import type {Vessel} from '../../api/generated';
import {AppText, Caption} from '../../components/AppText';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {ShipSilhouette} from '../../components/artwork/ShipSilhouette';
import type {LocalVoyage} from '../../sync/localRecords';
import {radii} from '../../theme/metrics';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {formatRoute} from '../../utils/labels';
import {useRootNavigation} from '../../utils/routes';
import {formatDateTime} from '../../utils/timeFormat';

function RouteTrack({vessel, hasArrived}: {vessel: Vessel; hasArrived: boolean}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Row gap={6} style={styles.track}>
      <View style={[styles.line, styles.sailed]} />
      <ShipSilhouette shipType={vessel.shipType} width={26} color={colors.accent} />
      {!hasArrived && (
        <View style={styles.line}>
          <Svg width="100%" height={2}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.onHeaderSecondary}
              strokeWidth={2}
              strokeDasharray="2 3"
              opacity={0.6}
            />
          </Svg>
        </View>
      )}
    </Row>
  );
}

interface CurrentVoyageCardProps {
  vessel: Vessel;
  voyages: readonly LocalVoyage[];
}

/** The vessel's latest voyage, for the navy header. */
export function CurrentVoyageCard({vessel, voyages}: CurrentVoyageCardProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const voyage = voyages[0];
  if (!voyage) {
    return null;
  }
  const {id, departurePort, departureTime, arrivalPort, arrivalTime} = voyage.record;
  const timeText = arrivalTime
    ? `Arrived ${formatDateTime(arrivalTime)}`
    : `Departed ${formatDateTime(departureTime)}`;
  return (
    <Touchable
      aria-label={`Current voyage: ${formatRoute(voyage.record)}. ${timeText}`}
      onPress={() => navigation.navigate('VoyageForm', {vesselId: vessel.id, voyageId: id})}
      style={styles.card}>
      <Row>
        <AppText variant="heading" color="onHeader" numberOfLines={1} style={styles.port}>
          {departurePort.name}
        </AppText>
        <RouteTrack vessel={vessel} hasArrived={arrivalTime !== null} />
        {arrivalPort ? (
          <AppText variant="heading" color="onHeader" numberOfLines={1}>
            {arrivalPort.name}
          </AppText>
        ) : (
          <AppText color="onHeaderSecondary">For orders</AppText>
        )}
      </Row>
      <Row canWrap rowGap={0} justify="space-between">
        <Caption color="onHeaderSecondary">{timeText}</Caption>
        <Caption color="onHeaderSecondary">{formatEtsShare(voyage, voyages, vessel)}</Caption>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {padding: 12, borderRadius: radii.button, backgroundColor: colors.headerInset},
  port: {flexShrink: 0, maxWidth: '42%'},
  track: {flex: 1, minWidth: 56},
  line: {flex: 1, height: 2},
  sailed: {borderRadius: 1, backgroundColor: colors.accent},
}));

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {explainLegShare, formatLegTime} from './legTexts';
import type {EtsResult} from '../../../../core/ets/etsSchemas';
import {AppText, Caption} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import type {Tone} from '../../../theme/colors';
import {formatShare, formatTonnes} from '../../../utils/numberFormat';
import {useRootNavigation, type VesselYearParams} from '../../../utils/routes';
import {formatEtsLegName} from '../../resultTexts/etsTexts';

type LegResult = EtsResult['voyages'][number];

function getShareTone({category, scopeFactor}: LegResult): Tone {
  if (category === 'arrival_unknown') {
    return 'warning';
  }
  return scopeFactor > 0 ? 'primary' : 'neutral';
}

export function EtsLegRow({
  leg,
  vesselId,
  year,
}: VesselYearParams & {leg: LegResult}): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListRow
      title={formatEtsLegName(leg)}
      subtitle={formatLegTime(leg, year)}
      onPress={() => navigation.navigate('VoyageForm', {vesselId, voyageId: leg.voyageId})}>
      <Row canWrap gap={6} rowGap={2} style={styles.calculation}>
        <Chip tone={getShareTone(leg)} label={formatShare(leg.scopeFactor)} />
        <Caption>of {formatTonnes(leg.co2Tonnes)} t CO₂ =</Caption>
        <AppText weight="semibold">{formatTonnes(leg.inScopeCo2Tonnes)} t</AppText>
      </Row>
      <Caption style={styles.reason}>{explainLegShare(leg)}</Caption>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  calculation: {maxWidth: '100%', marginVertical: 6},
  reason: {maxWidth: '100%'},
});

import type {ReactElement} from 'react';

import type {Compliance} from '../../api/generated';
import {Caption} from '../../components/AppText';
import {Card, CardHeader} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Divider, Stack} from '../../components/Layout';
import {formatHours, formatNumber, formatTonnes} from '../../utils/numberFormat';
import {formatResultTime} from '../compliance/ResultNotices';
import {CII_STATUS_TEXTS} from '../resultTexts/ciiTexts';

function describeRating({status, rating, isIndicative}: Compliance['cii']): string {
  if (status !== 'rated') {
    return CII_STATUS_TEXTS[status].title;
  }
  return `${rating}${isIndicative ? ', indicative' : ''}`;
}

export function FrozenFiguresCard({compliance}: {compliance: Compliance}): ReactElement {
  const {dcs, ets, cii} = compliance;
  return (
    <Card>
      <Stack>
        <CardHeader title="What will be frozen" />
        <Caption>{formatResultTime(compliance)}</Caption>
      </Stack>
      <Stack gap={8}>
        <DetailRow label="Noon reports" value={formatNumber(dcs.reportCount)} />
        <DetailRow
          label="Days reported"
          value={String(dcs.reportedDayCount)}
          unit={`of ${dcs.elapsedDayCount}`}
        />
        <Divider />
        {dcs.fuels.map(({fuelType, name, tonnes}) => (
          <DetailRow key={fuelType} label={name} value={formatTonnes(tonnes)} unit="t" />
        ))}
        <DetailRow label="Distance" value={formatNumber(dcs.distanceNm)} unit="nm" />
        <DetailRow label="Under way" value={formatHours(dcs.hoursUnderWay)} unit="h" />
        <Divider />
        <DetailRow label="CO₂" value={formatTonnes(dcs.co2Tonnes)} unit="t" />
        {ets.isInScope ? (
          <DetailRow label="EU ETS taxable" value={formatTonnes(ets.taxableTonnes)} unit="t" />
        ) : (
          <DetailRow label="EU ETS" value="Not in scope" />
        )}
        <DetailRow label="CII rating" value={describeRating(cii)} />
      </Stack>
    </Card>
  );
}

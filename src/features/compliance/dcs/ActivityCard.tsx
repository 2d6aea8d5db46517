import type {ReactElement} from 'react';

import type {DcsResult} from '../../../../core/dcs/dcsSchemas';
import {Card, CardHeader} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Divider, Stack} from '../../../components/Layout';
import {formatHours, formatNumber} from '../../../utils/numberFormat';

export function ActivityCard({dcs}: {dcs: DcsResult}): ReactElement {
  return (
    <Card>
      <CardHeader title="Distance and work" />
      <Stack gap={8}>
        <DetailRow
          label="Distance under way"
          value={formatNumber(dcs.distanceUnderWayNm)}
          unit="nm"
        />
        <DetailRow
          label="Not under way"
          value={formatNumber(dcs.distanceNotUnderWayNm)}
          unit="nm"
        />
        <DetailRow isTotal label="Total distance" value={formatNumber(dcs.distanceNm)} unit="nm" />
        <Divider />
        <DetailRow label="Hours under way" value={formatHours(dcs.hoursUnderWay)} unit="h" />
        <DetailRow label="Laden distance" value={formatNumber(dcs.ladenDistanceNm)} unit="nm" />
        <DetailRow
          label="Transport work"
          value={formatNumber(dcs.transportWorkTonneNm)}
          unit="t·nm"
        />
        <DetailRow label="Shore power" value={formatNumber(dcs.shorePowerKwh)} unit="kWh" />
      </Stack>
    </Card>
  );
}

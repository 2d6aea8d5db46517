import type {ReactElement} from 'react';

import {isBefore} from '../../../../core/common/time';
import {calculateCo2Tonnes} from '../../../../core/factors/co2';
import {findRobTonnes, sumFuelTonnes} from '../../../../core/noonReport/consumptionCheck';
import {CONSUMERS, type NoonReportRecord} from '../../../../core/noonReport/noonReportSchemas';
import {findVoyageForReport} from '../../../../core/voyage/voyageRules';
import {useFactorTable} from '../../../api/cachedQueries';
import {AppText, Caption} from '../../../components/AppText';
import {Card, CardHeader} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {DetailRow} from '../../../components/DetailRow';
import {Divider} from '../../../components/Layout';
import {CONSUMER_LABELS, formatRoute, REPORT_STATUS_LABELS} from '../../../utils/labels';
import {formatNumber, formatTonnes} from '../../../utils/numberFormat';
import {formatPosition} from '../../../utils/positionFormat';
import {PhotoThumbnails} from '../../photos/PhotoThumbnails';
import {useVoyages} from '../../voyages/useVoyages';
import {REPORT_STATUS_ICONS} from '../statusIcons';

export function PassageCard({report}: {report: NoonReportRecord}): ReactElement {
  const {status, distanceNm, hoursSteamed, shorePowerKwh, reportTime} = report;
  const {data: voyages = []} = useVoyages(report.vesselId, voyage =>
    isBefore(voyage.departureTime, reportTime),
  );
  const voyage = findVoyageForReport(
    voyages.map(({record}) => record),
    reportTime,
  );
  return (
    <Card>
      <CardHeader title={voyage ? formatRoute(voyage) : 'Voyage'}>
        <Chip icon={REPORT_STATUS_ICONS[status]} label={REPORT_STATUS_LABELS[status]} />
      </CardHeader>
      <DetailRow label="Position" value={formatPosition(report)} />
      {hoursSteamed > 0 && (
        <DetailRow
          label="Average speed"
          value={formatNumber(distanceNm / hoursSteamed, 1)}
          unit="kn"
        />
      )}
      <DetailRow label="Cargo" value={formatTonnes(report.cargoTonnes)} unit="t" />
      {shorePowerKwh !== null && (
        <DetailRow label="Shore power" value={formatNumber(shorePowerKwh)} unit="kWh" />
      )}
    </Card>
  );
}

interface FuelDetailCardProps {
  report: NoonReportRecord;
  fuelType: string;
}

export function FuelDetailCard({report, fuelType}: FuelDetailCardProps): ReactElement {
  const factor = useFactorTable().data?.factors.find(item => item.fuelType === fuelType);
  const consumptions = report.fuelConsumptions
    .filter(item => item.fuelType === fuelType)
    .sort((left, right) => CONSUMERS.indexOf(left.consumer) - CONSUMERS.indexOf(right.consumer));
  const consumedTonnes = sumFuelTonnes(consumptions, fuelType);
  const bunkeredTonnes = sumFuelTonnes(report.bunkerings, fuelType);
  const robTonnes = findRobTonnes(report, fuelType);
  return (
    <Card>
      <CardHeader title={factor?.name ?? fuelType}>
        {factor && consumedTonnes > 0 && (
          <Caption>
            {formatNumber(consumedTonnes, 3, 2)} t × {factor.co2Factor} ={' '}
            {formatTonnes(calculateCo2Tonnes(consumptions, [factor]))} t CO₂
          </Caption>
        )}
      </CardHeader>
      {consumptions.map(({consumer, tonnes}) => (
        <DetailRow
          key={consumer}
          label={CONSUMER_LABELS[consumer]}
          value={formatTonnes(tonnes)}
          unit="t"
        />
      ))}
      {consumptions.length > 0 && <Divider />}
      {bunkeredTonnes > 0 && (
        <DetailRow label="Bunkered" value={formatTonnes(bunkeredTonnes)} unit="t" />
      )}
      {robTonnes === undefined ? (
        <DetailRow label="Remaining on board" value="Not reported" />
      ) : (
        <DetailRow label="Remaining on board" value={formatTonnes(robTonnes)} unit="t" />
      )}
    </Card>
  );
}

export function RemarksCard({report}: {report: NoonReportRecord}): ReactElement | null {
  const {remarks, photoIds} = report;
  if (!remarks && photoIds.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader title="Photos and remarks" />
      {photoIds.length > 0 && <PhotoThumbnails photoIds={photoIds} />}
      {remarks ? <AppText selectable>{remarks}</AppText> : null}
    </Card>
  );
}

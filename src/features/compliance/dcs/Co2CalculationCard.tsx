import type {ReactElement} from 'react';

import type {DcsResult} from '../../../../core/dcs/dcsSchemas';
import {Card, CardHeader} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Divider} from '../../../components/Layout';
import {formatNumber, formatTonnes} from '../../../utils/numberFormat';
import {formatExactNumber} from '../../resultTexts/exactNumber';
import {CalculationRow} from '../CalculationRow';

export function Co2CalculationCard({dcs}: {dcs: DcsResult}): ReactElement {
  return (
    <Card>
      <CardHeader title="How the CO₂ is calculated" />
      {dcs.fuels.map(({fuelType, name, tonnes, co2Factor, factorVersion, co2Tonnes}) => (
        <CalculationRow
          key={fuelType}
          label={name}
          value={formatTonnes(co2Tonnes)}
          unit="t CO₂"
          formula={`${formatNumber(tonnes, 3, 2)} t × ${formatExactNumber(co2Factor, 3)} (factor version ${factorVersion})`}
        />
      ))}
      <Divider />
      <DetailRow isTotal label="Total" value={formatTonnes(dcs.co2Tonnes)} unit="t CO₂" />
    </Card>
  );
}

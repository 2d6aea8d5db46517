import type {ReactElement} from 'react';

import type {CiiRequirement} from '../../../../core/cii/ciiSchemas';
import type {Compliance} from '../../../api/generated';
import {Caption} from '../../../components/AppText';
import {Card, CardHeader} from '../../../components/Card';
import {Divider} from '../../../components/Layout';
import {formatNumber, formatTonnes} from '../../../utils/numberFormat';
import {
  CAPACITY_UNITS,
  CII_CORRECTION_FACTOR_NOTE,
  formatCiiUnit,
} from '../../resultTexts/ciiTexts';
import {formatExactNumber} from '../../resultTexts/exactNumber';
import {CalculationRow} from '../CalculationRow';

/** With four decimals, so that a value next to a rating limit is visibly on one side of it. */
export function formatPreciseCii(cii: number): string {
  return formatNumber(cii, 4);
}

interface RequirementRowsProps {
  compliance: Compliance;
  requirement: CiiRequirement;
}

function RequirementRows({
  compliance: {year, cii},
  requirement,
}: RequirementRowsProps): ReactElement {
  const {coefficientA, referenceCapacity, exponentC, reductionPercent} = requirement;
  const reference = formatPreciseCii(requirement.referenceCii);
  const required = formatPreciseCii(requirement.requiredCii);
  const capacityNote =
    referenceCapacity === cii.capacity ? '' : ', on this size band’s fixed capacity';
  return (
    <>
      <CalculationRow
        label="Reference"
        value={reference}
        formula={`${formatExactNumber(coefficientA)} × ${formatExactNumber(referenceCapacity)} ^ (${formatExactNumber(-exponentC)})${capacityNote}`}
      />
      <CalculationRow
        label={`Required in ${year}`}
        value={required}
        formula={`${reference} less a reduction of ${formatExactNumber(reductionPercent)}\u00a0%`}
      />
      {cii.attainedCii !== null && (
        <CalculationRow
          isTotal
          label="Attained ÷ required"
          value={formatPreciseCii(cii.attainedCii / requirement.requiredCii)}
          formula={`${formatPreciseCii(cii.attainedCii)} ÷ ${required}`}
        />
      )}
    </>
  );
}

export function CiiCalculationCard({compliance}: {compliance: Compliance}): ReactElement {
  const {cii, dcs} = compliance;
  const capacity = `${formatExactNumber(cii.capacity)}\u00a0${CAPACITY_UNITS[cii.capacityBasis]}`;
  return (
    <Card>
      <CardHeader title="How it is calculated" />
      <CalculationRow
        label="Attained"
        value={cii.attainedCii === null ? '—' : formatPreciseCii(cii.attainedCii)}
        formula={`${formatTonnes(dcs.co2Tonnes)} t CO₂ × 1,000,000 ÷ (${capacity}\u00a0×\u00a0${formatNumber(dcs.distanceNm, 3, 0)}\u00a0nm)`}
      />
      {cii.requirement && <RequirementRows compliance={compliance} requirement={cii.requirement} />}
      <Divider />
      <Caption>
        In {formatCiiUnit(cii.capacityBasis)}, with version {cii.referenceVersion} of the CII
        reference table. {CII_CORRECTION_FACTOR_NOTE}
      </Caption>
    </Card>
  );
}

import {CII_RATINGS, type CiiRequirement, type CiiResult} from '../../../../core/cii/ciiSchemas';
import {
  CAPACITY_UNITS,
  CII_CORRECTION_FACTOR_NOTE,
  CII_STATUS_TEXTS,
  CORRECTIVE_PLAN_TEXTS,
  describeIndicativeRating,
  formatCiiUnit,
} from '../../resultTexts/ciiTexts';
import {
  buildCiiCell,
  buildFactorCell,
  buildNotes,
  buildNumberCell,
  buildRatingCell,
  type Fact,
  type Section,
  type TableBlock,
} from '../formats/exportDocument';

function listRequirementFacts(requirement: CiiRequirement, capacityUnit: string): Fact[] {
  return [
    {
      label: 'Reference capacity',
      cell: buildFactorCell(requirement.referenceCapacity),
      unit: capacityUnit,
    },
    {label: 'Coefficient a', cell: buildFactorCell(requirement.coefficientA)},
    {label: 'Exponent c', cell: buildFactorCell(requirement.exponentC)},
    {label: 'Reference CII', cell: buildCiiCell(requirement.referenceCii)},
    {label: 'Reduction factor', cell: buildFactorCell(requirement.reductionPercent), unit: '%'},
  ];
}

function buildLimitTable({ratingBoundaries, ratingLimits}: CiiRequirement): TableBlock {
  return {
    kind: 'table',
    headers: ['Upper limit of rating', ...CII_RATINGS.slice(0, ratingLimits.length)],
    rows: [
      ['Attained ÷ required', ...ratingBoundaries.map(boundary => buildFactorCell(boundary, 2))],
      ['Attained CII', ...ratingLimits.map(buildCiiCell)],
    ],
  };
}

export function buildCiiSection(cii: CiiResult, year: number): Section {
  const {requirement, status, correctivePlanReason} = cii;
  const unit = formatCiiUnit(cii.capacityBasis);
  const capacityUnit = CAPACITY_UNITS[cii.capacityBasis];
  const facts = [
    {label: 'Rating', cell: buildRatingCell(cii.rating)},
    {label: 'Attained CII', cell: buildCiiCell(cii.attainedCii), unit},
    {label: 'Required CII', cell: buildCiiCell(cii.requiredCii), unit},
    {label: 'Capacity', cell: buildFactorCell(cii.capacity), unit: capacityUnit},
    {label: 'Reference table version', cell: buildNumberCell(cii.referenceVersion)},
    ...(requirement ? listRequirementFacts(requirement, capacityUnit) : []),
  ];
  return {
    title: 'Carbon intensity (CII)',
    blocks: [
      {kind: 'facts', facts},
      ...(requirement ? [buildLimitTable(requirement)] : []),
      ...buildNotes(
        status !== 'rated' && CII_STATUS_TEXTS[status],
        status === 'rated' && cii.isIndicative && describeIndicativeRating(year),
        correctivePlanReason && CORRECTIVE_PLAN_TEXTS[correctivePlanReason],
        {message: CII_CORRECTION_FACTOR_NOTE},
      ),
    ],
  };
}

import type {ReactElement} from 'react';

import {formatPreciseCii} from './CiiCalculationCard';
import {CII_RATINGS, type CiiRequirement} from '../../../../core/cii/ciiSchemas';
import {Card, CardHeader} from '../../../components/Card';
import {DataTable} from '../../../components/DataTable';
import {ratingColors} from '../../../theme/colors';
import {formatExactNumber} from '../../resultTexts/exactNumber';

export function RatingLimitsCard({requirement}: {requirement: CiiRequirement}): ReactElement {
  const boundaries = requirement.ratingBoundaries.map(boundary => formatExactNumber(boundary, 2));
  const limits = requirement.ratingLimits.map(formatPreciseCii);
  const rows = CII_RATINGS.map((rating, index) => ({
    label: rating,
    swatchColor: ratingColors[rating].background,
    values: [boundaries, limits].map(texts =>
      index < texts.length ? `≤ ${texts[index]}` : `> ${texts.at(-1)}`,
    ),
  }));
  return (
    <Card>
      <CardHeader title="Rating limits" />
      <DataTable headers={['Rating', 'Ratio', 'Attained']} rows={rows} />
    </Card>
  );
}

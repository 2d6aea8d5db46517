import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import type {CiiRows} from './ciiRows';
import type {ReductionGroup} from './reductionFactors';
import {formatRowName} from './rowTexts';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Notice} from '../../../components/Notice';
import {formatCount} from '../../../utils/numberFormat';
import {formatPercent} from '../parameterFormat';

const MAX_NAMED_ROW_COUNT = 4;

interface ReductionDifferencesCardProps {
  groups: ReductionGroup[];
  rows: CiiRows;
}

export function ReductionDifferencesCard({
  groups,
  rows,
}: ReductionDifferencesCardProps): ReactElement {
  return (
    <Card>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title="The rows differ for this year."
        message="Saving gives all of them the same factor."
      />
      {groups.map(({percent, rows: groupRows}) => (
        <DetailRow
          key={String(percent)}
          label={
            groupRows.length > MAX_NAMED_ROW_COUNT
              ? formatCount(groupRows.length, 'row')
              : groupRows.map(row => formatRowName(row, rows)).join('\n')
          }
          value={percent === undefined ? 'None' : formatPercent(percent)}
        />
      ))}
    </Card>
  );
}

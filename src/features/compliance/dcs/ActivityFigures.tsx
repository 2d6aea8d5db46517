import type {ReactElement} from 'react';

import type {DcsResult} from '../../../../core/dcs/dcsSchemas';
import {Figure} from '../../../components/Figure';
import {formatHours, formatNumber} from '../../../utils/numberFormat';

interface ActivityFiguresProps {
  dcs: DcsResult;
  isOnHeader?: boolean;
}

/** The distance and the hours under way, for a `FigureRow`. */
export function ActivityFigures({dcs, isOnHeader}: ActivityFiguresProps): ReactElement {
  return (
    <>
      <Figure
        isOnHeader={isOnHeader}
        label="Distance"
        value={formatNumber(dcs.distanceNm)}
        unit="nm"
      />
      <Figure
        isOnHeader={isOnHeader}
        label="Under way"
        value={formatHours(dcs.hoursUnderWay)}
        unit="h"
      />
    </>
  );
}

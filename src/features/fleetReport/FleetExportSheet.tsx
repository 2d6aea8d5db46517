import type {ReactElement} from 'react';

import {buildFleetDocument, countLockedVessels} from './fleetDocument';
import type {FleetReport} from '../../api/generated';
import {Caption} from '../../components/AppText';
import {formatCount} from '../../utils/numberFormat';
import {formatDateTime} from '../../utils/timeFormat';
import {ExportSheet} from '../exports/ExportSheet';
import {useCurrentUser} from '../session/sessionContext';

interface FleetExportSheetProps {
  report: FleetReport;
  onClose: () => void;
}

export function FleetExportSheet({report, onClose}: FleetExportSheetProps): ReactElement {
  const {companyName} = useCurrentUser();
  const {lockedCount, reportingCount} = countLockedVessels(report.vessels);
  const lockText = `${lockedCount} of ${formatCount(reportingCount, 'vessel')} locked`;
  return (
    <ExportSheet
      title={`Export fleet report ${report.year}`}
      buildDocument={() => buildFleetDocument(report, companyName)}
      onClose={onClose}>
      <Caption>
        {lockText} · As of {formatDateTime(report.calculatedAt)}
      </Caption>
    </ExportSheet>
  );
}

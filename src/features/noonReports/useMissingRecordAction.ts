import {getMissingReportTime} from './list/reportRows';
import {getUtcYear} from '../../../core/common/time';
import type {Finding} from '../../../core/noonReport/findingSchemas';
import {useVessel} from '../../api/cachedQueries';
import type {ActionProps} from '../../components/Button';
import {useRootNavigation} from '../../utils/routes';
import {useCanAddRecords} from '../vessels/useCanAddRecords';

/**
 * Returns a function that gives the action for a finding that a new report or voyage fixes. It gives
 * null for the other findings, and when the user's role or a lock rules the record out.
 */
export function useMissingRecordAction(vesselId: string): (finding: Finding) => ActionProps | null {
  const navigation = useRootNavigation();
  const {data: vessel} = useVessel(vesselId);
  const canAdd = useCanAddRecords(vessel);

  function canAddAt(time: string): boolean {
    return canAdd && !vessel?.lockedYears.includes(getUtcYear(time));
  }

  function createReportAction(label: string, reportTime: string | null): ActionProps | null {
    return reportTime && canAddAt(reportTime)
      ? {label, onPress: () => navigation.navigate('NoonReportForm', {vesselId, reportTime})}
      : null;
  }

  return function getAction(finding): ActionProps | null {
    switch (finding.kind) {
      case 'report_gap':
        return createReportAction('Add the missing report', getMissingReportTime(finding));
      case 'missing_arrival_report':
        return createReportAction('Add the arrival report', finding.arrivalTime);
      case 'missing_departure_report':
        return createReportAction('Add the departure report', finding.departureTime);
      case 'at_sea_after_arrival': {
        const params = {vesselId, previousVoyageId: finding.voyageId};
        return canAddAt(finding.reportTime)
          ? {
              label: 'Open the next voyage',
              onPress: () => navigation.navigate('VoyageForm', params),
            }
          : null;
      }
      default:
        return null;
    }
  };
}

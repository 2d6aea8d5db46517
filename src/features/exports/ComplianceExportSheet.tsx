import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Table from 'lucide-react-native/icons/table';
import type {ReactElement} from 'react';

import {type ExportFormat, ExportSheet} from './ExportSheet';
import {renderLogCsv} from './vesselYear/logCsv';
import {buildSummaryDocument} from './vesselYear/summaryDocument';
import {buildVesselFileBaseName} from './vesselYear/vesselYearNames';
import {api} from '../../api/api';
import {useFuelNames} from '../../api/cachedQueries';
import {selectIsReachable} from '../../api/connectionSlice';
import {describeFailure, type FailureText} from '../../api/failureMessages';
import type {Compliance} from '../../api/generated';
import {Caption} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import {useDevice} from '../../device/DeviceServices';
import {useAppDispatch, useAppSelector} from '../../utils/storeHooks';
import {formatDateTime} from '../../utils/timeFormat';
import {CHANGED_SINCE_LOCK_TEXT, describeLock} from '../resultTexts/lockTexts';
import {useCurrentUser} from '../session/sessionContext';

function LockStateNotice({compliance}: {compliance: Compliance}): ReactElement {
  if (compliance.hasChangedSinceLock) {
    const {title, message} = CHANGED_SINCE_LOCK_TEXT;
    return <Notice tone="warning" icon={Lock} title={`${title}.`} message={message} />;
  }
  return compliance.isLocked ? (
    <Notice tone="success" icon={Lock} message={describeLock(compliance)} />
  ) : (
    <Notice icon={LockOpen} title="Draft." message={describeLock(compliance)} />
  );
}

interface ComplianceExportSheetProps {
  compliance: Compliance;
  onClose: () => void;
}

/** The summaries are built from `compliance`, so they work offline. The log is always fetched. */
export function ComplianceExportSheet(props: ComplianceExportSheetProps): ReactElement {
  const {compliance, onClose} = props;
  const {vessel, vesselId, year, calculatedAt} = compliance;
  const dispatch = useAppDispatch();
  const {sharing} = useDevice();
  const {companyName} = useCurrentUser();
  const getFuelName = useFuelNames();
  const isReachable = useAppSelector(selectIsReachable);

  async function shareLog(): Promise<FailureText | void> {
    const {data: log, error} = await dispatch(
      api.endpoints.getComplianceLog.initiate(
        {vessel: vesselId, year},
        {subscribe: false, forceRefetch: true},
      ),
    );
    // After a failure, `log` can still hold an earlier response.
    if (error || !log) {
      return describeFailure(error ?? {});
    }
    const fileName = `${buildVesselFileBaseName(log.compliance, 'log')}.csv`;
    return sharing.shareCsv(fileName, renderLogCsv(log, getFuelName));
  }

  const logFormat: ExportFormat = {
    title: 'CSV log',
    shareFile: shareLog,
    ...(isReachable
      ? {icon: Table, subtitle: 'Every noon report, to recompute the totals'}
      : {icon: CloudOff, tone: 'warning', subtitle: 'Offline. The log needs a connection.'}),
  };

  return (
    <ExportSheet
      title={`Export ${year}`}
      buildDocument={() => buildSummaryDocument(compliance, companyName, getFuelName)}
      extraFormats={[logFormat]}
      onClose={onClose}>
      <Caption>
        {vessel.name} · As of {formatDateTime(calculatedAt)}
      </Caption>
      <LockStateNotice compliance={compliance} />
    </ExportSheet>
  );
}

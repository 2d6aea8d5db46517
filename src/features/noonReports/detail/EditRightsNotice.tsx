import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';

import {getUtcYear} from '../../../../core/common/time';
import {
  EDIT_WINDOW_HOURS,
  getEditDeadline,
  type ReportEditRefusal,
} from '../../../../core/permissions/permissions';
import type {NoonReport} from '../../../api/generated';
import {Notice} from '../../../components/Notice';
import {formatDateTime} from '../../../utils/timeFormat';
import {useCurrentUser} from '../../session/sessionContext';
import {LockNotice} from '../../vessels/LockNotice';

interface EditRightsNoticeProps {
  report: NoonReport;
  refusal: ReportEditRefusal | null;
  isPeriodLocked: boolean;
}

/** Says why a report is read-only and whom to ask, or until when an officer can edit it. */
export function EditRightsNotice(props: EditRightsNoticeProps): ReactElement | null {
  const {report, refusal, isPeriodLocked} = props;
  const {role, adminNames} = useCurrentUser();
  const advice = `Ask ${adminNames.slice(0, 3).join(' or ') || 'a company admin'} to correct it.`;
  if (isPeriodLocked) {
    return <LockNotice vesselId={report.vesselId} year={getUtcYear(report.reportTime)} />;
  }
  if (refusal === 'window_expired') {
    return (
      <Notice
        icon={Clock}
        title={`The ${EDIT_WINDOW_HOURS} hours for editing have passed.`}
        message={advice}
      />
    );
  }
  if (refusal === 'not_author') {
    return <Notice title="Officers can edit only their own reports." message={advice} />;
  }
  if (refusal === null && role === 'officer') {
    const deadline = formatDateTime(getEditDeadline(report));
    return <Notice icon={Clock} message={`You can edit this report until ${deadline}.`} />;
  }
  return null;
}

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';

import {addHours, getYearStartTime} from '../../../../core/common/time';
import type {Compliance} from '../../../api/generated';
import {Notice} from '../../../components/Notice';
import {useRootNavigation} from '../../../utils/routes';

interface YearEndNoticeProps {
  compliance: Compliance;
  canAddReport?: boolean;
}

/** Says whether a report covers the last hours of a year that has ended. */
export function YearEndNotice({compliance, canAddReport}: YearEndNoticeProps): ReactElement {
  const {vesselId, year, dcs} = compliance;
  const navigation = useRootNavigation();

  function openMissingReport(): void {
    const dayIndex = dcs.dayStatuses.findLastIndex(status => status !== null) + 1;
    const reportTime = addHours(getYearStartTime(year), dayIndex * 24 + 12);
    navigation.navigate('NoonReportForm', {vesselId, reportTime});
  }

  return dcs.isYearEndCovered ? (
    <Notice tone="success" icon={CalendarCheck} title={`A report covers the end of ${year}.`} />
  ) : (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={`No report covers the end of ${year}.`}
      message="The last hours of 31 December are counted from the report that follows them."
      actions={canAddReport ? [{label: 'Add the next report', onPress: openMissingReport}] : []}
    />
  );
}

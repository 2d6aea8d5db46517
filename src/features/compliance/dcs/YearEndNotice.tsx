import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';

import type {Compliance} from '../../../api/generated';
import {Notice} from '../../../components/Notice';

/** Says whether a report covers the last hours of a year that has ended. */
export function YearEndNotice({compliance: {year, dcs}}: {compliance: Compliance}): ReactElement {
  return dcs.isYearEndCovered ? (
    <Notice tone="success" icon={CalendarCheck} title={`A report covers the end of ${year}.`} />
  ) : (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={`No report covers the end of ${year}.`}
      message="The last hours of 31 December are counted from the report that follows them."
    />
  );
}

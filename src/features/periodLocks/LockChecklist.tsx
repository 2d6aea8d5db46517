import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {useFuelNames} from '../../api/cachedQueries';
import type {Compliance} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {useSync} from '../../sync/SyncContext';
import {selectUnsentRecordCount} from '../../sync/queueSlice';
import {formatCount, formatNumber} from '../../utils/numberFormat';
import {useAppSelector} from '../../utils/storeHooks';
import {StatusNotice} from '../compliance/StatusNotice';
import {NoFindingsNotice} from '../compliance/dcs/NoFindingsNotice';
import {YearEndNotice} from '../compliance/dcs/YearEndNotice';
import {hasYearEnded, listCompletenessWarnings} from '../compliance/dcs/completeness';
import {groupFindings} from '../compliance/dcs/findingGroups';
import {FINDING_KINDS} from '../noonReports/findingTexts';
import {ETS_PROVISIONAL_TEXT} from '../resultTexts/etsTexts';
import {NO_DATA_TEXT} from '../resultTexts/statusText';

/** Does not link to the sync screen, which cannot open on top of a modal form. */
function UnsentRecordsWarning({compliance}: {compliance: Compliance}): ReactElement | null {
  const {flushQueue} = useSync();
  const count = useAppSelector(state => selectUnsentRecordCount(state, compliance.vesselId));
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon={CloudUpload}
      title={`This phone has ${formatCount(count, 'unsent report or voyage', 'unsent reports or voyages')} for this vessel.`}
      message={`Unsent records are not in these figures, and the lock refuses any dated in ${compliance.year}.`}
      actions={[{label: 'Sync now', onPress: flushQueue}]}
    />
  );
}

function OpenFindings({compliance}: {compliance: Compliance}): ReactElement {
  const {findings} = compliance;
  const warnings = listCompletenessWarnings(compliance, useFuelNames());
  if (findings.length === 0) {
    return <NoFindingsNotice compliance={compliance} />;
  }
  return (
    <>
      {warnings.length > 0 && (
        <Notice tone="warning" icon={TriangleAlert} title={warnings.join(' ')} />
      )}
      <SectionHeader title={formatCount(findings.length, 'open finding')} />
      <ListCard>
        {groupFindings(findings).map(group => (
          <ListRow
            key={group.kind}
            icon={FINDING_KINDS[group.kind].icon}
            tone="warning"
            title={FINDING_KINDS[group.kind].groupLabel}
            trailing={<AppText weight="semibold">{formatNumber(group.findings.length)}</AppText>}
          />
        ))}
      </ListCard>
    </>
  );
}

/** Everything that makes the year's figures incomplete or doubtful. None of it prevents the lock. */
export function LockChecklist({compliance}: {compliance: Compliance}): ReactElement {
  const {year, hasData, ets} = compliance;
  const hasEnded = hasYearEnded(compliance);
  return (
    <>
      <UnsentRecordsWarning compliance={compliance} />
      {!hasEnded && (
        <Notice
          tone="danger"
          icon={CalendarClock}
          title={`${year} has not ended.`}
          message="While it is locked, the crew cannot file the rest of its noon reports."
        />
      )}
      {hasEnded && hasData && <YearEndNotice compliance={compliance} />}
      {ets.isProvisional && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="The EU ETS result is provisional."
          message={ETS_PROVISIONAL_TEXT.message}
        />
      )}
      {hasData ? (
        <OpenFindings compliance={compliance} />
      ) : (
        <StatusNotice tone="warning" icon={TriangleAlert} text={NO_DATA_TEXT} />
      )}
    </>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {NoFindingsNotice} from './NoFindingsNotice';
import {YearEndNotice} from './YearEndNotice';
import {hasYearEnded} from './completeness';
import {
  describeFindingsPurpose,
  type FindingGroup,
  formatFindingTime,
  groupFindings,
} from './findingGroups';
import type {Finding} from '../../../../core/noonReport/findingSchemas';
import {useFuelNames, useVessel} from '../../../api/cachedQueries';
import type {Compliance} from '../../../api/generated';
import {TextButton} from '../../../components/Button';
import {ListCard} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {DividedList, Divider} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {formatCount, formatNumber} from '../../../utils/numberFormat';
import {useRootNavigation} from '../../../utils/routes';
import {describeFinding, FINDING_KINDS} from '../../noonReports/findingTexts';
import {useMissingRecordAction} from '../../noonReports/useMissingRecordAction';
import {useCurrentUser} from '../../session/sessionContext';
import {useCanAddRecords} from '../../vessels/useCanAddRecords';

const MAX_UNGROUPED_COUNT = 6;
const GROUP_PAGE_SIZE = 10;

interface GroupRowProps {
  group: FindingGroup;
  renderFinding: (finding: Finding, index: number) => ReactElement;
}

function GroupRow({group: {kind, findings}, renderFinding}: GroupRowProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(0);
  const isOpen = visibleCount > 0;
  const nextPageSize = Math.min(findings.length - visibleCount, GROUP_PAGE_SIZE);
  return (
    <View>
      <ListRow
        icon={FINDING_KINDS[kind].icon}
        tone="warning"
        title={FINDING_KINDS[kind].groupLabel}
        subtitle={formatCount(findings.length, 'finding')}
        trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />}
        hasChevron={false}
        onPress={() => setVisibleCount(isOpen ? 0 : GROUP_PAGE_SIZE)}
      />
      {isOpen && (
        <View style={styles.groupItems}>
          <Divider />
          <DividedList>
            {findings.slice(0, visibleCount).map(renderFinding)}
            {nextPageSize > 0 && (
              <TextButton
                label={`Show ${nextPageSize} more`}
                onPress={() => setVisibleCount(visibleCount + nextPageSize)}
              />
            )}
          </DividedList>
        </View>
      )}
    </View>
  );
}

export function FindingsSection({compliance}: {compliance: Compliance}): ReactElement {
  const {vesselId, year, isLocked, findings, dcs} = compliance;
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const canAdd = useCanAddRecords(useVessel(compliance.vesselId).data);
  const getFuelName = useFuelNames();
  const getMissingRecordAction = useMissingRecordAction(vesselId);
  const isGrouped = findings.length > MAX_UNGROUPED_COUNT;

  function renderFinding(finding: Finding, index: number): ReactElement {
    const action = getMissingRecordAction(finding);
    const time = formatFindingTime(finding, year);
    const openReport = (): void =>
      navigation.navigate('NoonReportDetail', {vesselId, reportId: finding.noonReportId});
    return (
      <ListRow
        key={index}
        icon={isGrouped ? undefined : FINDING_KINDS[finding.kind].icon}
        tone="warning"
        title={describeFinding(finding, getFuelName).title}
        subtitle={action ? `${time} · ${action.label}` : time}
        onPress={action?.onPress ?? openReport}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={findings.length > 0 ? describeFindingsPurpose(user, isLocked) : 'Checks'}
        detail={findings.length > 0 ? formatNumber(findings.length) : undefined}
      />
      {findings.length === 0 ? (
        <NoFindingsNotice compliance={compliance} />
      ) : (
        <ListCard>
          {isGrouped
            ? groupFindings(findings).map(group => (
                <GroupRow key={group.kind} group={group} renderFinding={renderFinding} />
              ))
            : findings.map(renderFinding)}
        </ListCard>
      )}
      {hasYearEnded(compliance) && !dcs.isYearEndCovered && (
        <YearEndNotice compliance={compliance} canAddReport={canAdd && !isLocked} />
      )}
    </>
  );
}

const styles = StyleSheet.create({groupItems: {marginLeft: 48}});

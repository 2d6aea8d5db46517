import Clock from 'lucide-react-native/icons/clock';
import {type ReactElement, useMemo} from 'react';
import {View} from 'react-native';

import {ReportRow} from './ReportRow';
import {
  buildReportRows,
  type GapFinding,
  getMissingReportTime,
  type ReportListRow,
} from './reportRows';
import {getUtcYear} from '../../../../core/common/time';
import {useFuelNames} from '../../../api/cachedQueries';
import type {Vessel} from '../../../api/generated';
import type {Paging} from '../../../api/paging';
import {Caption} from '../../../components/AppText';
import {TextButton} from '../../../components/Button';
import {CardSegment} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {SectionHeader} from '../../../components/SectionHeader';
import {VirtualList} from '../../../components/VirtualList';
import {useSync} from '../../../sync/SyncContext';
import {GUTTER, MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {createThemedStyles} from '../../../theme/useTheme';
import {useRootNavigation} from '../../../utils/routes';
import {PageFooter} from '../../syncStatus/PageFooter';
import {useCanAddRecords} from '../../vessels/useCanAddRecords';
import {describeFinding} from '../findingTexts';
import type {ReportResult} from '../reportResults';

function GapRow({finding, vessel}: {finding: GapFinding; vessel: Vessel}): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const {title} = describeFinding(finding, useFuelNames());
  const reportTime = getMissingReportTime(finding);
  const canAdd = useCanAddRecords(vessel) && !vessel.lockedYears.includes(getUtcYear(reportTime));
  return (
    <Row style={styles.gap}>
      <Icon icon={Clock} size={16} color="warning" />
      <Caption isFlexible weight="medium" color="warning">
        {title}
      </Caption>
      {canAdd && (
        <TextButton
          label="Add report"
          color="warning"
          onPress={() => navigation.navigate('NoonReportForm', {vesselId: vessel.id, reportTime})}
        />
      )}
    </Row>
  );
}

interface ReportListProps {
  vessel: Vessel;
  /** Newest first. */
  reports: readonly ReportResult[];
  paging: Paging;
  header?: ReactElement;
}

export function ReportList({vessel, reports, paging, header}: ReportListProps): ReactElement {
  const styles = useStyles();
  const {refreshData} = useSync();
  const rows = useMemo(() => buildReportRows(reports), [reports]);

  function renderRow(row: ReportListRow, index: number): ReactElement {
    switch (row.kind) {
      case 'month':
        return (
          <View style={[styles.month, index > 0 && styles.laterMonth]}>
            <SectionHeader title={row.title} />
          </View>
        );
      case 'gap':
        return <GapRow finding={row.finding} vessel={vessel} />;
      case 'report':
        return (
          <CardSegment
            isFirst={rows[index - 1]?.kind !== 'report'}
            isLast={rows[index + 1]?.kind !== 'report'}>
            <ReportRow report={row.report} />
          </CardSegment>
        );
    }
  }

  return (
    <VirtualList
      rows={rows}
      renderRow={renderRow}
      header={header}
      footer={<PageFooter paging={paging} />}
      onRefresh={refreshData}
      onEndReached={paging.loadNextPage}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  month: {paddingBottom: 12},
  laterMonth: {paddingTop: 12},
  gap: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: 6,
    paddingHorizontal: GUTTER,
    borderRadius: 12,
    backgroundColor: colors.warningTint,
  },
}));

import Share from 'lucide-react-native/icons/share';
import {type ReactElement, useMemo, useState} from 'react';

import {FleetExportSheet} from './FleetExportSheet';
import {FleetTableHeader, FleetTableRow} from './FleetTableRows';
import {RatingDistributionCard} from './RatingDistributionCard';
import {DEFAULT_SORT, type FleetSort, sortFleetRows} from './fleetTable';
import {getCurrentTime} from '../../../core/common/time';
import {useFleetReport, useVessels} from '../../api/cachedQueries';
import type {FleetReport} from '../../api/generated';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Figure, FigureRow} from '../../components/Figure';
import {IconButton} from '../../components/IconButton';
import {Stack} from '../../components/Layout';
import {Screen, ScrollContent} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {VirtualList} from '../../components/VirtualList';
import {YearPicker} from '../../components/YearPicker';
import {useSync} from '../../sync/SyncContext';
import {formatNumber} from '../../utils/numberFormat';
import {getCurrentYear} from '../../utils/timeFormat';
import {getDefaultYear} from '../compliance/defaultYear';
import {NO_DATA_TEXT} from '../resultTexts/statusText';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {UnsentRecordsNotice} from '../syncStatus/UnsentRecordsNotice';

interface FleetReportListProps {
  report: FleetReport;
  sort: FleetSort;
  onSortChange: (sort: FleetSort) => void;
}

function FleetReportList({report, ...sortProps}: FleetReportListProps): ReactElement {
  const {refreshData} = useSync();
  const rows = useMemo(() => report.vessels.map(row => ({key: row.vesselId, row})), [report]);
  return (
    <VirtualList
      rows={rows}
      onRefresh={refreshData}
      header={
        <Stack gap={12}>
          <UnsentRecordsNotice />
          <RatingDistributionCard report={report} />
          <CardSegment isFirst isLast={false}>
            <FleetTableHeader {...sortProps} />
          </CardSegment>
        </Stack>
      }
      renderRow={({row}, index) => (
        <CardSegment isFirst={false} isLast={index === rows.length - 1}>
          <FleetTableRow row={row} />
        </CardSegment>
      )}
    />
  );
}

export function FleetReportScreen(): ReactElement {
  const {refreshData} = useSync();
  const [chosenYear, setYear] = useState<number>();
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const {data: vessels = []} = useVessels();
  const currentYear = getCurrentYear();
  const firstYear = Math.min(
    currentYear,
    ...vessels.map(vessel => vessel.firstDataYear ?? currentYear),
  );
  const year =
    chosenYear ?? getDefaultYear({firstDataYear: firstYear, lockedYears: []}, getCurrentTime());
  const {data, error} = useFleetReport(year);
  const report = useMemo(
    () => data && {...data, vessels: sortFleetRows(data.vessels, sort)},
    [data, sort],
  );
  const hasData = report !== undefined && report.vessels.some(row => row.hasData);

  return (
    <Screen>
      <TabHeader
        title="Fleet report"
        actions={
          <>
            <YearPicker isOnHeader year={year} firstYear={firstYear} onChange={setYear} />
            {hasData && (
              <IconButton
                isFilled
                icon={Share}
                accessibilityLabel="Export fleet report"
                onPress={() => setIsExportOpen(true)}
              />
            )}
          </>
        }>
        {hasData && (
          <FigureRow>
            <Figure
              isOnHeader
              label="CO₂ emitted"
              value={formatNumber(report.totals.co2Tonnes)}
              unit="t"
            />
            <Figure
              isOnHeader
              label="EU ETS taxable"
              value={formatNumber(report.totals.etsTaxableTonnes)}
              unit="t"
            />
          </FigureRow>
        )}
      </TabHeader>
      <SyncBanner />
      {!report && <QueryPlaceholder error={error} shape="cards" />}
      {hasData && <FleetReportList key={year} report={report} sort={sort} onSortChange={setSort} />}
      {report && !hasData && (
        <ScrollContent onRefresh={refreshData}>
          <UnsentRecordsNotice />
          <EmptyState
            title={NO_DATA_TEXT.title}
            message={`Totals and ratings appear here once a vessel has a noon report in ${year}.`}
          />
        </ScrollContent>
      )}
      {hasData && isExportOpen && (
        <FleetExportSheet report={report} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}

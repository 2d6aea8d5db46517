import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useMonthReports} from './useMonthReports';
import {useCompliance, useVessel} from '../../api/cachedQueries';
import type {Compliance} from '../../api/generated';
import {EmptyState} from '../../components/EmptyState';
import {Figure, FigureRow} from '../../components/Figure';
import {Stack} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useSync} from '../../sync/SyncContext';
import {formatCount, formatNumber, formatShare, formatTonnes} from '../../utils/numberFormat';
import type {ScreenProps} from '../../utils/routes';
import {formatFullDateTime, formatMonthName} from '../../utils/timeFormat';
import {ReportList} from '../noonReports/list/ReportList';
import type {ReportResult} from '../noonReports/reportResults';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';

interface SplitNoticeProps {
  compliance: Compliance;
  reports: readonly ReportResult[];
}

/** Explains why the reports of January or December add up to more than the month's figures. */
function SplitNotice({compliance: {year, dcs}, reports}: SplitNoticeProps): ReactElement | null {
  const split = dcs.yearEndSplits.find(({report}) =>
    reports.some(({record}) => record.id === report.id),
  );
  if (!split) {
    return null;
  }
  return (
    <Stack style={styles.notice}>
      <Notice
        title="Split at New Year."
        message={`${formatShare(split.yearFraction)} of the report of ${formatFullDateTime(split.report.reportTime)} counts in ${year}.`}
      />
    </Stack>
  );
}

export function MonthReportsScreen({route}: ScreenProps<'MonthReports'>): ReactElement {
  const {vesselId, year, month} = route.params;
  const {refreshData} = useSync();
  const {data: vessel, error: vesselError} = useVessel(vesselId);
  const {data: compliance} = useCompliance(vesselId, year);
  const {data: reports, error, paging} = useMonthReports(route.params);
  const totals = compliance?.dcs.months.find(item => item.month === month);
  const title = `${formatMonthName(month)} ${year}`;

  function renderReports(): ReactElement {
    if (!vessel || !reports) {
      return <QueryPlaceholder error={vessel ? error : vesselError} shape="rows" />;
    }
    if (reports.length === 0) {
      return (
        <ScrollContent onRefresh={refreshData}>
          <EmptyState title="No noon reports" message={`None was filed for ${title}.`} />
        </ScrollContent>
      );
    }
    const header = compliance && <SplitNotice compliance={compliance} reports={reports} />;
    return <ReportList vessel={vessel} reports={reports} paging={paging} header={header} />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={
          vessel && totals && `${vessel.name} · ${formatCount(totals.reportCount, 'report')}`
        }>
        {totals && totals.reportCount > 0 && (
          <FigureRow>
            <Figure isOnHeader label="CO₂" value={formatTonnes(totals.co2Tonnes)} unit="t" />
            <Figure isOnHeader label="Fuel" value={formatTonnes(totals.fuelTonnes)} unit="t" />
            <Figure isOnHeader label="Distance" value={formatNumber(totals.distanceNm)} unit="nm" />
          </FigureRow>
        )}
      </ScreenHeader>
      <SyncBanner />
      {renderReports()}
    </Screen>
  );
}

const styles = StyleSheet.create({notice: {paddingBottom: 12}});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {canReportForVessel} from '../../../core/permissions/permissions';
import {Notice} from '../../components/Notice';
import {useCurrentUser} from '../session/sessionContext';
import {ReportList} from './list/ReportList';
import {useReportResults} from './useReportResults';
import type {Vessel} from '../../api/generated';
import {EmptyState} from '../../components/EmptyState';
import {ScrollContent} from '../../components/Screen';
import {useSync} from '../../sync/SyncContext';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {useCanAddRecords} from '../vessels/useCanAddRecords';

export function NoonReportsTab({vessel}: {vessel: Vessel}): ReactElement {
  const user = useCurrentUser();
  const {refreshData} = useSync();
  const canAdd = useCanAddRecords(vessel);
  const {data: reports, error, paging} = useReportResults(vessel.id);
  if (!reports) {
    return <QueryPlaceholder error={error} shape="rows" />;
  }
  if (reports.length === 0) {
    return (
      <ScrollContent onRefresh={refreshData}>
        <EmptyState
          title="No noon reports yet"
          message={
            canAdd
              ? 'File one each day. It saves without a connection, too.'
              : 'Reports appear here as the vessel’s officers file them.'
          }
        />
      </ScrollContent>
    );
  }
  const isUnassigned = user.role === 'officer' && !canReportForVessel(user, vessel.id);
  const header = isUnassigned ? (
    <View style={styles.notice}>
      <Notice message="You are not assigned to this vessel. A company admin can assign you." />
    </View>
  ) : undefined;
  return <ReportList vessel={vessel} reports={reports} paging={paging} header={header} />;
}

const styles = StyleSheet.create({notice: {paddingBottom: 12}});

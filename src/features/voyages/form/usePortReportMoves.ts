import {skipToken} from '@reduxjs/toolkit/query';
import {toast} from 'sonner-native';

import {getCurrentTime, parseUtc} from '../../../../core/common/time';
import {
  noonReportRecordSchema,
  type NoonReportRecord,
} from '../../../../core/noonReport/noonReportSchemas';
import {getReportEditRefusal} from '../../../../core/permissions/permissions';
import type {VoyageRecord} from '../../../../core/voyage/voyageSchemas';
import {useRecentReports} from '../../../api/cachedQueries';
import {type NoonReport, useListNoonReportsQuery} from '../../../api/generated';
import {useDevice} from '../../../device/DeviceServices';
import {useSync} from '../../../sync/SyncContext';
import {type LocalReport, mergeQueueItems, startEdit} from '../../../sync/localRecords';
import {formatDateTime} from '../../../utils/timeFormat';
import {useCurrentUser} from '../../session/sessionContext';
import {confirmStored} from '../../syncStatus/storageFailure';

const EVENT_NAMES = {departureTime: 'departure', arrivalTime: 'arrival'} as const;

/** Returns the last report at or before `time`, which may be older than the recent reports. */
function useReportsEndingAt(vesselId: string, time: string | null | undefined): NoonReport[] {
  const before = time && parseUtc(time).add(1, 'millisecond').toISOString();
  return (
    useListNoonReportsQuery(before ? {vessel: vesselId, before, limit: 1} : skipToken).data
      ?.items ?? []
  );
}

interface PortReports {
  findReportAt: (time: string | null) => LocalReport | undefined;
  /** Left at the old time, the report of an arrival or departure would count as the wrong leg. */
  offerReportMoves: (savedVoyage: VoyageRecord) => Promise<void>;
}

/** `voyage` is the voyage as the form opened it; undefined for a new one. */
export function usePortReportMoves(
  vesselId: string,
  voyage: VoyageRecord | undefined,
): PortReports {
  const user = useCurrentUser();
  const {requestConfirmation} = useDevice();
  const {queue} = useSync();
  const recentReports = useRecentReports(vesselId).data?.items ?? [];
  const departureReports = useReportsEndingAt(vesselId, voyage?.departureTime);
  const arrivalReports = useReportsEndingAt(vesselId, voyage?.arrivalTime);

  function findReportAt(time: string | null): LocalReport | undefined {
    const reports: LocalReport[] = mergeQueueItems(
      [...recentReports, ...departureReports, ...arrivalReports],
      queue.items.filter(item => item.kind === 'noonReport'),
    );
    return reports.find(({record}) => record.vesselId === vesselId && record.reportTime === time);
  }

  async function offerMove(
    report: LocalReport,
    reportTime: string,
    eventName: string,
  ): Promise<void> {
    const oldTimeText = `The ${eventName} report is still at ${formatDateTime(report.record.reportTime)}.`;
    const context = {isPeriodLocked: false, currentTime: getCurrentTime()};
    if (report.stored && getReportEditRefusal(user, report.stored, context)) {
      toast.warning('Ask an admin to move a report', {description: oldTimeText, duration: 10_000});
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: `Move the ${eventName} report too?`,
      message: `${oldTimeText} At ${formatDateTime(reportTime)} it keeps sea fuel and port fuel apart.`,
      confirmLabel: 'Move report',
      cancelLabel: 'Leave it',
    });
    if (isConfirmed) {
      const base = report.queueItem?.base ?? startEdit<NoonReportRecord>(report).base;
      await confirmStored(
        queue.saveReport(noonReportRecordSchema.parse({...report.record, reportTime}), base),
      );
    }
  }

  async function offerReportMoves(savedVoyage: VoyageRecord): Promise<void> {
    for (const field of ['departureTime', 'arrivalTime'] as const) {
      const report = voyage && findReportAt(voyage[field]);
      const time = savedVoyage[field];
      if (report && time && !findReportAt(time)) {
        await offerMove(report, time, EVENT_NAMES[field]);
      }
    }
  }

  return {findReportAt, offerReportMoves};
}

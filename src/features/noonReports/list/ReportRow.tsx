import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {parseUtc} from '../../../../core/common/time';
import {sumTonnes} from '../../../../core/totals/fuelSums';
import {useFuelNames} from '../../../api/cachedQueries';
import {AppText, Caption} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {Row, Stack} from '../../../components/Layout';
import {Touchable} from '../../../components/Touchable';
import {REPORT_STATUS_LABELS} from '../../../utils/labels';
import {formatHours, formatNumber, formatTonnes} from '../../../utils/numberFormat';
import {useRootNavigation} from '../../../utils/routes';
import {formatClockTime} from '../../../utils/timeFormat';
import {SyncChip} from '../../syncStatus/SyncChip';
import {describeFinding, FINDING_KINDS} from '../findingTexts';
import type {ReportResult} from '../reportResults';

export const ReportRow = memo(function ReportRow({report}: {report: ReportResult}): ReactElement {
  const navigation = useRootNavigation();
  const getFuelName = useFuelNames();
  const {record, queueItem, co2Tonnes} = report;
  const time = parseUtc(record.reportTime);
  // A gap has a row of its own.
  const findings = report.findings.filter(finding => finding.kind !== 'report_gap');
  const figures = [
    `${formatNumber(record.distanceNm)}\u00a0nm`,
    `${formatHours(record.hoursSteamed)}\u00a0h`,
    `${formatTonnes(sumTonnes(record.fuelConsumptions))}\u00a0t\u00a0fuel`,
  ];

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('NoonReportDetail', {vesselId: record.vesselId, reportId: record.id})
      }
      style={styles.row}>
      <Stack align="center" style={styles.date}>
        <AppText variant="figure">{time.date()}</AppText>
        <AppText variant="overline" color="textSecondary">
          {time.format('MMM')}
        </AppText>
      </Stack>
      <Stack isFlexible gap={6}>
        <Row align="flex-start">
          <Stack isFlexible>
            <AppText weight="semibold">
              {REPORT_STATUS_LABELS[record.status]} · {formatClockTime(record.reportTime)}
            </AppText>
            <Caption>{figures.join(' · ')}</Caption>
          </Stack>
          <Stack align="flex-end">
            <AppText weight="semibold">
              {co2Tonnes === null ? '—' : formatTonnes(co2Tonnes)}
            </AppText>
            <Caption>t CO₂</Caption>
          </Stack>
        </Row>
        {(queueItem || findings.length > 0) && (
          <Row canWrap gap={6}>
            {queueItem && <SyncChip item={queueItem} />}
            {findings.map((finding, index) => (
              <Chip
                key={index}
                tone="warning"
                icon={FINDING_KINDS[finding.kind].icon}
                label={describeFinding(finding, getFuelName).title}
              />
            ))}
          </Row>
        )}
      </Stack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingVertical: 12},
  date: {minWidth: 36, marginTop: -2},
});

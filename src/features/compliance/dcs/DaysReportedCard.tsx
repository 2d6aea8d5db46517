import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {buildCalendarMonths, type DayState} from './calendarDays';
import type {Compliance} from '../../../api/generated';
import {AppText, Caption} from '../../../components/AppText';
import {Card, CardHeader} from '../../../components/Card';
import {Row, Stack} from '../../../components/Layout';
import {Legend} from '../../../components/Swatch';
import {ratingColors} from '../../../theme/colors';
import {useTheme} from '../../../theme/useTheme';
import {formatCount} from '../../../utils/numberFormat';
import {formatMonthName} from '../../../utils/timeFormat';

const DAY_INDEXES = Array.from({length: 31}, (_, dayIndex) => dayIndex);

function describeMissingDays(months: readonly DayState[][]): string | null {
  const parts = months.flatMap((days, monthIndex) => {
    const count = days.filter(state => state === 'missing').length;
    return count > 0 ? `${formatCount(count, 'day')} in ${formatMonthName(monthIndex + 1)}` : [];
  });
  return parts.length > 0 ? `Missing: ${parts.join(', ')}.` : null;
}

export function DaysReportedCard({compliance}: {compliance: Compliance}): ReactElement {
  const {colors, getChartColor} = useTheme();
  const {reportedDayCount, elapsedDayCount} = compliance.dcs;
  const months = buildCalendarMonths(compliance);
  const dayColors: Record<DayState, string> = {
    at_sea: getChartColor(0),
    in_port: getChartColor(2),
    missing: ratingColors.D.background,
    not_due: colors.inset,
  };

  return (
    <Card>
      <CardHeader title="Days reported">
        <AppText weight="semibold">
          {reportedDayCount}
          <Caption> of {elapsedDayCount}</Caption>
        </AppText>
      </CardHeader>
      <Stack
        gap={1}
        accessible
        role="img"
        aria-label={`Calendar of reported days. ${describeMissingDays(months) ?? 'No day is missing.'}`}>
        {months.map((days, monthIndex) => (
          <Row key={monthIndex} gap={1.5}>
            <Caption allowFontScaling={false} style={styles.monthLabel}>
              {formatMonthName(monthIndex + 1, 'MMM')}
            </Caption>
            {DAY_INDEXES.map(dayIndex => {
              const state = days[dayIndex];
              return (
                <View
                  key={dayIndex}
                  style={[styles.day, state && {backgroundColor: dayColors[state]}]}
                />
              );
            })}
          </Row>
        ))}
      </Stack>
      <Legend
        items={[
          {label: 'At sea', color: dayColors.at_sea},
          {label: 'Berth or anchor', color: dayColors.in_port},
          {label: 'Missing', color: dayColors.missing},
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  monthLabel: {width: 25, fontSize: 10, lineHeight: 11},
  day: {flex: 1, height: 9.5, borderRadius: 2.5},
});

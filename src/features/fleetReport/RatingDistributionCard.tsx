import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {FleetReport} from '../../api/generated';
import {AppText, Caption} from '../../components/AppText';
import {Card, CardHeader} from '../../components/Card';
import {Row} from '../../components/Layout';
import {ratingColors} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {formatCount} from '../../utils/numberFormat';
import {formatDateTime} from '../../utils/timeFormat';

export function RatingDistributionCard({report}: {report: FleetReport}): ReactElement {
  const ratings = report.totals.ratings.filter(({vesselCount}) => vesselCount > 0);
  const summary = ratings
    .map(({rating, vesselCount}) => `${formatCount(vesselCount, 'vessel')} rated ${rating}`)
    .join(', ');
  return (
    <Card>
      <CardHeader title="CII ratings">
        <Caption>As of {formatDateTime(report.calculatedAt)}</Caption>
      </CardHeader>
      {ratings.length === 0 ? (
        <AppText color="textSecondary">No vessel has a rating for {report.year}.</AppText>
      ) : (
        <Row canWrap gap={3} accessible role="img" aria-label={summary}>
          {ratings.map(({rating, vesselCount}) => {
            const {background, letter: color} = ratingColors[rating];
            return (
              <Row
                key={rating}
                gap={4}
                justify="center"
                style={[styles.segment, {flexGrow: vesselCount, backgroundColor: background}]}>
                <AppText weight="semibold" style={{color}}>
                  {rating}
                </AppText>
                <Caption style={{color}}>{vesselCount}</Caption>
              </Row>
            );
          })}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: {minHeight: 36, paddingHorizontal: 4, borderRadius: radii.chip},
});

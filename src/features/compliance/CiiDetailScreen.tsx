import type {ReactElement} from 'react';

import {DetailNotices} from './ResultNotices';
import {CiiCalculationCard} from './cii/CiiCalculationCard';
import {CiiCard} from './cii/CiiCard';
import {RatingLimitsCard} from './cii/RatingLimitsCard';
import type {CiiYearRating} from '../../../core/cii/ciiSchemas';
import {useCompliance} from '../../api/cachedQueries';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {RatingBadge} from '../../components/RatingBadge';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {useSync} from '../../sync/SyncContext';
import {formatCii} from '../../utils/numberFormat';
import type {ScreenProps} from '../../utils/routes';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';

interface YearRatingsProps {
  title: string;
  years: readonly CiiYearRating[];
}

function YearRatings({title, years}: YearRatingsProps): ReactElement | null {
  if (years.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {years.map(({year, attainedCii, requiredCii, rating}) => (
          <ListRow
            key={year}
            title={String(year)}
            subtitle={`Attained ${formatCii(attainedCii)} · required ${formatCii(requiredCii)}`}
            trailing={<RatingBadge rating={rating} size={32} />}
          />
        ))}
      </ListCard>
    </>
  );
}

export function CiiDetailScreen({route}: ScreenProps<'CiiDetail'>): ReactElement {
  const {vesselId, year} = route.params;
  const {refreshData} = useSync();
  const {data: compliance, error} = useCompliance(vesselId, year);
  const requirement = compliance?.cii.requirement;
  return (
    <Screen>
      <ScreenHeader title={`CII ${year}`} subtitle={compliance?.vessel.name} />
      <SyncBanner />
      {compliance ? (
        <ScrollContent onRefresh={refreshData}>
          <DetailNotices compliance={compliance} />
          <CiiCard compliance={compliance} />
          <CiiCalculationCard compliance={compliance} />
          {requirement && <RatingLimitsCard requirement={requirement} />}
          <YearRatings title="Earlier years" years={compliance.cii.earlierYears} />
          <YearRatings title="At the same performance" years={compliance.cii.projections} />
        </ScrollContent>
      ) : (
        <QueryPlaceholder error={error} shape="cards" />
      )}
    </Screen>
  );
}

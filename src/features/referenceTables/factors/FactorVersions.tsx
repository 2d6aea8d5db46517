import type {ReactElement} from 'react';

import {findDefaultFactor} from './factorTable';
import {describeFailure} from '../../../api/failureMessages';
import {type EmissionFactor, useListFactorVersionsQuery} from '../../../api/generated';
import {AppText, Caption} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {SectionHeader} from '../../../components/SectionHeader';
import {Skeleton} from '../../../components/Skeleton';
import {formatCo2Factor, formatParameter} from '../parameterFormat';
import {describeVersionOrigin} from '../versionTexts';

export function FactorVersions({factor}: {factor: EmissionFactor}): ReactElement {
  const {data, error, refetch} = useListFactorVersionsQuery();
  const versions = data?.filter(({fuelType}) => fuelType === factor.fuelType);
  const hasDefaults = findDefaultFactor(factor.fuelType) !== undefined;
  return (
    <>
      <SectionHeader title="Versions" detail="CO₂ factor" />
      {!versions && !error && <Skeleton shape="rows" />}
      {!versions && error && (
        <Notice
          message={describeFailure(error).message}
          actions={[{label: 'Retry', onPress: refetch}]}
        />
      )}
      {versions && (
        <ListCard>
          {versions.map(entry => (
            <ListRow
              key={entry.version}
              title={`Version ${entry.version} · ${entry.version === factor.version ? 'in use' : entry.name}`}
              subtitle={`CH₄\u00a0${formatParameter(entry.ch4Factor)} · N₂O\u00a0${formatParameter(entry.n2oFactor)}`}
              trailing={<AppText weight="semibold">{formatCo2Factor(entry.co2Factor)}</AppText>}>
              <Caption>{describeVersionOrigin(entry, hasDefaults)}</Caption>
            </ListRow>
          ))}
        </ListCard>
      )}
    </>
  );
}

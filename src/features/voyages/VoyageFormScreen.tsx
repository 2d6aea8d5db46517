import type {ReactElement} from 'react';

import {VoyageCard} from './VoyageCard';
import {VoyageForm} from './form/VoyageForm';
import {useVoyages} from './useVoyages';
import {getUtcYear} from '../../../core/common/time';
import {canReportForVessel} from '../../../core/permissions/permissions';
import {getVoyageStatus} from '../../../core/voyage/voyageRules';
import type {Port, VoyageRecord} from '../../../core/voyage/voyageSchemas';
import {useVessel} from '../../api/cachedQueries';
import {Card, CardHeader} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {getCountryName} from '../../utils/countries';
import type {ScreenProps} from '../../utils/routes';
import {formatFullDateTime} from '../../utils/timeFormat';
import {useCurrentUser} from '../session/sessionContext';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';
import {LockNotice} from '../vessels/LockNotice';

function PortCard({
  title,
  port,
  time,
}: {
  title: string;
  port: Port;
  time: string | null;
}): ReactElement {
  return (
    <Card>
      <CardHeader title={title} />
      <DetailRow label="Port" value={port.name} />
      <DetailRow label="Country" value={getCountryName(port.countryCode)} />
      <DetailRow label="EU/EEA port" value={port.isEuPort ? 'Yes' : 'No'} />
      <DetailRow label="Time" value={time ? formatFullDateTime(time) : 'Not arrived yet'} />
    </Card>
  );
}

function findLockingYear(voyage: VoyageRecord, lockedYears: number[]): number | undefined {
  const years = [voyage.departureTime, voyage.arrivalTime ?? voyage.departureTime].map(getUtcYear);
  return getVoyageStatus(voyage, lockedYears) === 'locked'
    ? years.find(year => lockedYears.includes(year))
    : undefined;
}

/** The voyage form, or a read-only view when the role or a lock allows no change. */
export function VoyageFormScreen({route}: ScreenProps<'VoyageForm'>): ReactElement {
  const {vesselId, voyageId, previousVoyageId, isClosing = false} = route.params;
  const requiredId = voyageId ?? previousVoyageId;
  const user = useCurrentUser();
  const {data: vessel, error: vesselError} = useVessel(vesselId);
  const {
    data: voyages,
    error,
    paging,
  } = useVoyages(vesselId, ({id}) => !requiredId || id === requiredId);
  const voyage = voyages?.find(({record}) => record.id === voyageId);

  if (!vessel || !voyages) {
    return <PlaceholderScreen isModal title="Voyage" error={vessel ? error : vesselError} />;
  }
  if (requiredId && !voyages.some(({record}) => record.id === requiredId)) {
    const pagingError = paging.hasNextPage ? paging.error : {code: 'not_found'};
    return <PlaceholderScreen isModal title="Voyage" error={pagingError} />;
  }

  const lockingYear = voyage?.stored
    ? findLockingYear(voyage.stored, vessel.lockedYears)
    : undefined;
  if (!voyage || (canReportForVessel(user, vesselId) && lockingYear === undefined)) {
    return (
      <VoyageForm
        vessel={vessel}
        voyages={voyages}
        voyage={voyage}
        previousVoyageId={previousVoyageId}
        isClosing={isClosing}
      />
    );
  }
  const {departurePort, departureTime, arrivalPort, arrivalTime} = voyage.record;
  return (
    <Screen>
      <ScreenHeader isModal title="Voyage" subtitle={vessel.name} />
      <ScrollContent>
        {lockingYear !== undefined && <LockNotice vesselId={vesselId} year={lockingYear} />}
        <VoyageCard voyage={voyage} voyages={voyages} vessel={vessel} />
        <PortCard title="Departure" port={departurePort} time={departureTime} />
        {arrivalPort && <PortCard title="Arrival" port={arrivalPort} time={arrivalTime} />}
      </ScrollContent>
    </Screen>
  );
}

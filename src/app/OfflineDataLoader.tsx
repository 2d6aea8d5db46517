import type {ReactElement} from 'react';

import {useFactorTable, useRecentReports, useRecentVoyages, useVessels} from '../api/cachedQueries';
import {useCurrentUser} from '../features/session/sessionContext';

function VesselLogLoader({vesselId}: {vesselId: string}): null {
  useRecentVoyages(vesselId);
  useRecentReports(vesselId);
  return null;
}

/** Keeps what an officer needs for filing a report fetched, whether or not a screen shows it. */
export function OfflineDataLoader(): ReactElement[] {
  useFactorTable();
  useVessels();
  return useCurrentUser().vesselIds.map(id => <VesselLogLoader key={id} vesselId={id} />);
}

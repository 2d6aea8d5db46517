import {ETS_DEROGATION_LAST_YEAR} from './etsRules.ts';
import type {EtsScope} from './etsSchemas.ts';
import {sortVoyages} from '../voyage/voyageRules.ts';
import type {EtsExemption, Port, VoyageRecord} from '../voyage/voyageSchemas.ts';

/** The scope of a voyage and of its port stays. A stay that is no port of call has none. */
export interface VoyageScopes {
  voyage: EtsScope;
  departure_stay: EtsScope | null;
  arrival_stay: EtsScope | null;
}

/** Consecutive voyages from one port of call to the next. */
interface Passage {
  voyages: VoyageRecord[];
  startPortOfCall: Port;
  endPortOfCall: Port | null;
  exemption: EtsExemption | null;
}

type Share = Pick<EtsScope, 'category' | 'scopeFactor'>;

const EXEMPT_SHARE: Share = {category: 'exempt', scopeFactor: 0};
const NON_EU_SHARE: Share = {category: 'non_eu', scopeFactor: 0};

function groupIntoPassages(voyages: readonly VoyageRecord[], year: number): Passage[] {
  const passages: Passage[] = [];
  let passage: Passage | undefined;
  for (const voyage of sortVoyages(voyages)) {
    if (!passage) {
      const startPortOfCall = voyage.departurePort;
      passage = {voyages: [], startPortOfCall, endPortOfCall: null, exemption: null};
      passages.push(passage);
    }
    passage.voyages.push(voyage);
    if (year <= ETS_DEROGATION_LAST_YEAR) {
      passage.exemption ??= voyage.etsExemption;
    }
    if (voyage.isArrivalPortOfCall) {
      passage.endPortOfCall = voyage.arrivalPort;
      passage = undefined;
    }
  }
  return passages;
}

/** Directive 2003/87/EC, article 3ga(1). */
function getPassageShare({startPortOfCall, endPortOfCall, exemption}: Passage): Share {
  if (exemption) {
    return EXEMPT_SHARE;
  }
  if (!endPortOfCall) {
    return {category: 'arrival_unknown', scopeFactor: startPortOfCall.isEuPort ? 0.5 : 0};
  }
  if (startPortOfCall.isEuPort) {
    return endPortOfCall.isEuPort
      ? {category: 'eu_to_eu', scopeFactor: 1}
      : {category: 'eu_to_non_eu', scopeFactor: 0.5};
  }
  return endPortOfCall.isEuPort ? {category: 'non_eu_to_eu', scopeFactor: 0.5} : NON_EU_SHARE;
}

function getStayShare(port: Port, exemption: EtsExemption | null): Share {
  if (exemption) {
    return EXEMPT_SHARE;
  }
  return port.isEuPort ? {category: 'eu_berth', scopeFactor: 1} : NON_EU_SHARE;
}

/** A stay is exempt when the passage on either side of it is. */
function getStayScope(port: Port, passage: Passage, adjacentPassage?: Passage): EtsScope {
  const exemption = passage.exemption ?? adjacentPassage?.exemption ?? null;
  return {
    startPortOfCall: port,
    endPortOfCall: port,
    hasIntermediateStop: false,
    exemption,
    ...getStayShare(port, exemption),
  };
}

/** Returns the scopes of each voyage by id, under the rules in force in `year`. */
export function classifyVoyages(
  voyages: readonly VoyageRecord[],
  year: number,
): Map<string, VoyageScopes> {
  const scopesByVoyageId = new Map<string, VoyageScopes>();
  const passages = groupIntoPassages(voyages, year);
  passages.forEach((passage, passageIndex) => {
    const {startPortOfCall, endPortOfCall, exemption} = passage;
    const voyageScope: EtsScope = {
      startPortOfCall,
      endPortOfCall,
      hasIntermediateStop: passage.voyages.some(voyage => !voyage.isArrivalPortOfCall),
      exemption,
      ...getPassageShare(passage),
    };
    passage.voyages.forEach((voyage, voyageIndex) => {
      scopesByVoyageId.set(voyage.id, {
        voyage: voyageScope,
        departure_stay:
          voyageIndex === 0
            ? getStayScope(startPortOfCall, passage, passages[passageIndex - 1])
            : null,
        arrival_stay:
          voyage.isArrivalPortOfCall && endPortOfCall
            ? getStayScope(endPortOfCall, passage, passages[passageIndex + 1])
            : null,
      });
    });
  });
  return scopesByVoyageId;
}

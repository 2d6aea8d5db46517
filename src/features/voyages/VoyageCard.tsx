import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';

import {formatEtsShare} from './voyageShare';
import {getVoyageStatus} from '../../../core/voyage/voyageRules';
import type {Vessel} from '../../api/generated';
import {AppText, Caption} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Row, Stack} from '../../components/Layout';
import type {LocalVoyage} from '../../sync/localRecords';
import {formatRoute} from '../../utils/labels';
import {formatTonnes} from '../../utils/numberFormat';
import {formatDateTime} from '../../utils/timeFormat';
import {SyncChip} from '../syncStatus/SyncChip';

const STATUS_CHIPS = {
  open: <Chip tone="success" label="Open" />,
  closed: <Chip label="Closed" />,
  locked: <Chip icon={Lock} label="Locked" />,
};

interface VoyageCardProps {
  voyage: LocalVoyage;
  voyages: readonly LocalVoyage[];
  vessel: Vessel;
  onPress?: () => void;
}

export function VoyageCard({voyage, voyages, vessel, onPress}: VoyageCardProps): ReactElement {
  const {record, stored, queueItem} = voyage;
  const etsShare = formatEtsShare(voyage, voyages, vessel);
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Stack isFlexible>
          <AppText variant="heading">{formatRoute(record)}</AppText>
          <Caption>Departed {formatDateTime(record.departureTime)}</Caption>
          {record.arrivalTime && <Caption>Arrived {formatDateTime(record.arrivalTime)}</Caption>}
        </Stack>
        {stored && stored.co2Tonnes + stored.portStayCo2Tonnes > 0 && (
          <Stack align="flex-end">
            <AppText variant="heading">{formatTonnes(stored.co2Tonnes)}</AppText>
            <Caption>t CO₂</Caption>
            {stored.portStayCo2Tonnes > 0 && (
              <Caption>+{formatTonnes(stored.portStayCo2Tonnes)} in port</Caption>
            )}
          </Stack>
        )}
      </Row>
      <Row canWrap gap={6}>
        {STATUS_CHIPS[getVoyageStatus(record, vessel.lockedYears)]}
        {etsShare && <Chip label={etsShare} />}
        {!record.isArrivalPortOfCall && <Chip label="No port of call" />}
        {queueItem && <SyncChip item={queueItem} />}
      </Row>
    </Card>
  );
}

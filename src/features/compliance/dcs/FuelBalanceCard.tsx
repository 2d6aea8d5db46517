import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import type {ReactElement} from 'react';

import type {FuelBalance} from '../../../../core/dcs/dcsSchemas';
import {useFuelNames} from '../../../api/cachedQueries';
import {Card, CardHeader} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {DetailRow} from '../../../components/DetailRow';
import {Divider, Stack} from '../../../components/Layout';
import {formatShare, formatTonnes} from '../../../utils/numberFormat';
import {formatShortDate} from '../../../utils/timeFormat';

/** A smaller share would be displayed as 0 %. */
const MIN_DISPLAYED_SHARE = 0.0005;

function BalanceChip({balance}: {balance: FuelBalance}): ReactElement {
  const {isBalanced, differenceTonnes, expectedTonnes} = balance;
  if (!isBalanced) {
    const label = `${formatTonnes(Math.abs(differenceTonnes))} t out of balance`;
    return <Chip tone="warning" icon={Scale} label={label} />;
  }
  const share = expectedTonnes === 0 ? 0 : Math.abs(differenceTonnes / expectedTonnes);
  const label = share < MIN_DISPLAYED_SHARE ? 'Balanced' : `Within ${formatShare(share)}`;
  return <Chip tone="success" icon={Check} label={label} />;
}

interface FuelBalanceCardProps {
  balance: FuelBalance;
  year: number;
}

export function FuelBalanceCard({balance, year}: FuelBalanceCardProps): ReactElement {
  const fuelName = useFuelNames()(balance.fuelType);
  const renderRow = (label: string, tonnes: number): ReactElement => (
    <DetailRow label={label} value={formatTonnes(tonnes)} unit="t" />
  );
  return (
    <Card>
      <CardHeader title={`${fuelName} balance`}>
        <BalanceChip balance={balance} />
      </CardHeader>
      <Stack gap={8}>
        {renderRow(`On board ${formatShortDate(balance.openingTime, year)}`, balance.openingTonnes)}
        {renderRow('Bunkered', balance.bunkeredTonnes)}
        {renderRow(`On board ${formatShortDate(balance.closingTime, year)}`, balance.closingTonnes)}
        <Divider />
        {renderRow('Used, by these readings', balance.expectedTonnes)}
        {renderRow('Logged between them', balance.reportedTonnes)}
        {renderRow('Difference', balance.differenceTonnes)}
      </Stack>
    </Card>
  );
}

import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import type {ReactElement, ReactNode} from 'react';

import type {EtsResult} from '../../../../core/ets/etsSchemas';
import {Card, CardHeader} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {DataTable} from '../../../components/DataTable';
import {DetailRow} from '../../../components/DetailRow';
import {Figure} from '../../../components/Figure';
import {Divider, Stack} from '../../../components/Layout';
import {formatShare, formatTonnes} from '../../../utils/numberFormat';
import {
  ETS_OUT_OF_SCOPE_TEXTS,
  ETS_PROVISIONAL_TEXT,
  listAllowanceLines,
  listEtsCardRows,
} from '../../resultTexts/etsTexts';
import {StatusNotice} from '../StatusNotice';

interface EtsCardProps {
  ets: EtsResult;
  onOpen?: () => void;
  /** Rows under the allowances. */
  children?: ReactNode;
}

export function EtsCard({ets, onOpen, children}: EtsCardProps): ReactElement {
  if (ets.outOfScopeReason) {
    return (
      <Card>
        <CardHeader title="EU ETS">
          <Chip label="Not in scope" />
        </CardHeader>
        <StatusNotice text={ETS_OUT_OF_SCOPE_TEXTS[ets.outOfScopeReason]} />
      </Card>
    );
  }
  const phaseIn = formatShare(ets.phaseInFactor);
  return (
    <Card>
      <CardHeader title="EU ETS" onPress={onOpen}>
        <Chip label={`Phase-in ${phaseIn}`} />
      </CardHeader>
      <Figure isHeadline value={formatTonnes(ets.taxableTonnes)} unit="t CO₂ taxable" />
      {ets.voyages.length > 0 && (
        <DataTable
          headers={['Voyage category', 'Emitted, t', 'In scope, t']}
          rows={listEtsCardRows(ets).map(({label, co2Tonnes, inScopeCo2Tonnes}) => ({
            label,
            values: [co2Tonnes, inScopeCo2Tonnes].map(formatTonnes),
          }))}
        />
      )}
      <Stack gap={8}>
        <Divider />
        {ets.phaseInFactor < 1 && (
          <>
            <DetailRow label="CO₂ in scope" value={formatTonnes(ets.inScopeCo2Tonnes)} unit="t" />
            <DetailRow
              label={`Taxable at ${phaseIn}`}
              value={formatTonnes(ets.taxableTonnes)}
              unit="t"
            />
          </>
        )}
        {listAllowanceLines(ets).map(line => (
          <DetailRow key={line.label} {...line} />
        ))}
        {children}
      </Stack>
      {ets.isProvisional && (
        <StatusNotice
          tone="warning"
          icon={CircleHelp}
          text={ETS_PROVISIONAL_TEXT}
          onPress={onOpen}
        />
      )}
    </Card>
  );
}

import type {ReactElement} from 'react';

import {sumBy} from '../../../../core/common/numbers';
import type {DcsConsumer, DcsResult} from '../../../../core/dcs/dcsSchemas';
import {AppText, Caption} from '../../../components/AppText';
import {Card, CardHeader} from '../../../components/Card';
import {DataTable, type DataTableRow} from '../../../components/DataTable';
import {Divider, Stack} from '../../../components/Layout';
import {CONSUMER_LABELS} from '../../../utils/labels';
import {formatTonnes} from '../../../utils/numberFormat';

function buildRow(label: string, uses: readonly DcsConsumer[]): DataTableRow {
  const tonnes = [sumBy(uses, use => use.notUnderWayTonnes), sumBy(uses, use => use.tonnes)];
  return {label, values: tonnes.map(formatTonnes)};
}

function ConsumerTable({title, uses}: {title: string; uses: DcsConsumer[]}): ReactElement {
  const rows = uses.map(use => buildRow(CONSUMER_LABELS[use.consumer], [use]));
  return (
    <>
      <Divider />
      <Stack gap={4}>
        <AppText weight="semibold" role="heading">
          {title}
        </AppText>
        <DataTable
          headers={['Consumer', 'Not under way', 'In total']}
          rows={uses.length > 1 ? [...rows, buildRow('Together', uses)] : rows}
        />
      </Stack>
    </>
  );
}

export function ConsumersCard({dcs}: {dcs: DcsResult}): ReactElement {
  return (
    <Card>
      <CardHeader title="Fuel by consumer">
        <Caption>Tonnes</Caption>
      </CardHeader>
      {dcs.fuels.length > 1 && <ConsumerTable title="All fuels" uses={dcs.consumers} />}
      {dcs.fuels.map(({fuelType, name, consumers}) => (
        <ConsumerTable key={fuelType} title={name} uses={consumers} />
      ))}
    </Card>
  );
}

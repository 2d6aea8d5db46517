import type {ReactElement} from 'react';

import type {Compliance} from '../../../api/generated';
import {Caption} from '../../../components/AppText';
import {Card, CardHeader} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Divider, Stack} from '../../../components/Layout';
import {formatLongDate} from '../../../utils/timeFormat';
import {listVesselParticulars} from '../../resultTexts/vesselParticulars';

export function ParticularsCard({compliance}: {compliance: Compliance}): ReactElement {
  const {dcs, isLocked} = compliance;
  return (
    <Card>
      <CardHeader title="Vessel particulars">{isLocked && <Caption>As locked</Caption>}</CardHeader>
      <Stack gap={8}>
        {listVesselParticulars(compliance).map(({label, value, unit}) => (
          <DetailRow key={label} label={label} value={value} unit={unit} />
        ))}
        <Divider />
        <DetailRow
          isTotal
          label="DCS report due"
          value={dcs.isInScope ? formatLongDate(dcs.dueDate) : 'Not required'}
        />
      </Stack>
    </Card>
  );
}

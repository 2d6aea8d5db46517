import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {type MemberAccess, ROLE_DESCRIPTIONS} from './memberAccess';
import {ROLES} from '../../../core/permissions/permissions';
import {useVessels} from '../../api/cachedQueries';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {RadioField} from '../../components/form/RadioField';
import {MultiSelectField} from '../../components/form/SelectField';
import {formatVesselIdentity, ROLE_LABELS} from '../../utils/labels';
import {sortByName} from '../../utils/nameOrder';

const ROLE_OPTIONS = ROLES.map(role => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DESCRIPTIONS[role],
}));

/** An archived vessel is offered only if it is among `storedVesselIds`, so that it can be removed. */
export function AccessFields({storedVesselIds = []}: {storedVesselIds?: string[]}): ReactElement {
  const role = useWatch<MemberAccess, 'role'>({name: 'role'});
  const {data: vessels} = useVessels();
  const vesselOptions = sortByName(vessels ?? [])
    .filter(({id, isArchived}) => !isArchived || storedVesselIds.includes(id))
    .map(vessel => ({
      value: vessel.id,
      label: vessel.name,
      description: vessel.isArchived ? 'Archived' : formatVesselIdentity(vessel),
      keywords: vessel.imoNumber,
    }));

  return (
    <Card>
      <RadioField name="role" label="Role" options={ROLE_OPTIONS} />
      {role === 'officer' && (
        <>
          <MultiSelectField
            name="vesselIds"
            label="Vessels"
            hint="An officer sees the whole fleet, and reports for these."
            options={vesselOptions}
          />
          {vessels && vesselOptions.length === 0 && (
            <Notice tone="warning" title="No vessels yet." message="Add one in Fleet first." />
          )}
        </>
      )}
    </Card>
  );
}

import type {ReactElement} from 'react';

import {AssignedVessels} from './AssignedVessels';
import type {MemberAccess} from './memberAccess';
import {Row} from '../../components/Layout';
import {RoleChip} from '../account/RoleChip';

export function AccessSummary({access}: {access: MemberAccess}): ReactElement {
  return (
    <Row canWrap rowGap={4}>
      <RoleChip role={access.role} />
      {access.role === 'officer' && <AssignedVessels vesselIds={access.vesselIds} />}
    </Row>
  );
}

import type {ReactElement} from 'react';

import type {Role} from '../../../core/permissions/permissions';
import {Chip} from '../../components/Chip';
import type {Tone} from '../../theme/colors';
import {ROLE_LABELS} from '../../utils/labels';

const ROLE_TONES: Record<Role, Tone> = {admin: 'primary', officer: 'success', viewer: 'neutral'};

export function RoleChip({role}: {role: Role}): ReactElement {
  return <Chip label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />;
}

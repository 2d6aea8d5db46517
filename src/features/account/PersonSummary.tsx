import type {ReactElement, ReactNode} from 'react';

import {PersonAvatar} from './PersonAvatar';
import type {Member} from '../../api/generated';
import {AppText, Caption} from '../../components/AppText';
import {Row, Stack} from '../../components/Layout';

interface PersonSummaryProps {
  person: Pick<Member, 'displayName' | 'rank' | 'email'>;
  trailing?: ReactNode;
}

export function PersonSummary({person, trailing}: PersonSummaryProps): ReactElement {
  return (
    <Row gap={12}>
      <PersonAvatar name={person.displayName} size={52} />
      <Stack isFlexible>
        <AppText variant="heading">{person.displayName}</AppText>
        {person.rank !== null && <Caption color="text">{person.rank}</Caption>}
        <Caption>{person.email}</Caption>
      </Stack>
      {trailing}
    </Row>
  );
}

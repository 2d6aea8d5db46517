import Building from 'lucide-react-native/icons/building-2';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';

import {PersonSummary} from './PersonSummary';
import {RoleChip} from './RoleChip';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Divider, Row} from '../../components/Layout';
import {useRootNavigation} from '../../utils/routes';
import {useCurrentUser} from '../session/sessionContext';

export function ProfileCard(): ReactElement {
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  return (
    <Card onPress={() => navigation.navigate('ProfileForm')}>
      <PersonSummary person={user} trailing={<Icon icon={ChevronRight} size={18} />} />
      <Divider />
      <Row>
        <Icon icon={Building} size={18} />
        <AppText weight="medium" isFlexible>
          {user.companyName}
        </AppText>
        <RoleChip role={user.role} />
      </Row>
    </Card>
  );
}

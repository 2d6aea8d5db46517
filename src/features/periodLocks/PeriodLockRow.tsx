import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {PeriodLock} from '../../api/generated';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {formatCount} from '../../utils/numberFormat';
import {useRootNavigation} from '../../utils/routes';
import {describeLock} from '../resultTexts/lockTexts';

export function PeriodLockRow({lock}: {lock: PeriodLock}): ReactElement {
  const {vesselId, year, isLocked, findingCount} = lock;
  const navigation = useRootNavigation();
  const lockedTone = lock.hasChangedSinceLock ? 'warning' : 'primary';
  return (
    <ListRow
      icon={isLocked ? Lock : LockOpen}
      tone={isLocked ? lockedTone : 'neutral'}
      title={lock.vesselName}
      subtitle={isLocked ? describeLock(lock) : undefined}
      onPress={() => navigation.navigate('PeriodLockForm', {vesselId, year})}>
      {lock.hasData && (
        <Row style={styles.findings}>
          {findingCount > 0 ? (
            <Chip tone="warning" icon={ListChecks} label={formatCount(findingCount, 'finding')} />
          ) : (
            <Chip tone="success" icon={Check} label="No findings" />
          )}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({findings: {marginTop: 4}});

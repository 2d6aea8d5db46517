import Ship from 'lucide-react-native/icons/ship';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {formatAssignedVessels} from './memberAccess';
import {useVessels} from '../../api/cachedQueries';
import {Caption} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';

/** The vessels that an officer reports for. */
export function AssignedVessels({vesselIds}: {vesselIds: string[]}): ReactElement | null {
  const {data: vessels} = useVessels();
  const namesById = useMemo(() => new Map(vessels?.map(({id, name}) => [id, name])), [vessels]);
  if (!vessels) {
    return null;
  }
  const hasVessels = vesselIds.length > 0;
  return (
    <Row gap={6} style={styles.row}>
      <Icon icon={Ship} size={14} color={hasVessels ? 'textSecondary' : 'warning'} />
      <Caption weight="medium" color={hasVessels ? 'text' : 'warning'}>
        {formatAssignedVessels(vesselIds, namesById)}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({row: {maxWidth: '100%'}});

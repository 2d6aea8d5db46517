import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AuditEntryRow} from './AuditEntryRow';
import {formatHistoryHeadline} from './entryHeadline';
import {useAuditEntries} from './useAuditEntries';
import {useExpandedEntries} from './useExpandedEntries';
import {describeFailure} from '../../api/failureMessages';
import {Caption} from '../../components/AppText';
import {TextButton} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {DividedList} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {useSync} from '../../sync/SyncContext';
import {useTheme} from '../../theme/useTheme';
import {formatDateTime} from '../../utils/timeFormat';

/** The audit entries of one record. Only an admin can read them. */
export function RecordHistory({entityId}: {entityId: string}): ReactElement {
  const {colors} = useTheme();
  const {refreshData} = useSync();
  const getExpansionProps = useExpandedEntries();
  const {data: entries, error, paging} = useAuditEntries({entityId});
  return (
    <Card>
      <CardHeader title="History" />
      {!entries && !error && (
        <ActivityIndicator aria-label="Loading history" color={colors.primary} />
      )}
      {entries?.length === 0 && <Caption>No changes are recorded.</Caption>}
      {entries && entries.length > 0 && (
        <View style={styles.entries}>
          <DividedList>
            {entries.map(entry => (
              <AuditEntryRow
                key={entry.id}
                entry={entry}
                headline={formatHistoryHeadline(entry)}
                caption={formatDateTime(entry.at)}
                {...getExpansionProps(entry.id)}
              />
            ))}
          </DividedList>
        </View>
      )}
      {error && (
        <Notice
          title={entries ? 'This history may be incomplete.' : 'The history did not load.'}
          message={describeFailure(error).message}
          actions={[{label: 'Retry', accessibilityLabel: 'Retry history', onPress: refreshData}]}
        />
      )}
      {entries && paging.hasNextPage && (
        <TextButton label="Show older changes" onPress={paging.loadNextPage} />
      )}
    </Card>
  );
}

/** Cancels the padding of the first and the last row. */
const styles = StyleSheet.create({entries: {marginVertical: -12}});

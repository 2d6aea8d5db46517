import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {describeFailure} from '../../api/failureMessages';
import type {Paging} from '../../api/paging';
import {Notice} from '../../components/Notice';
import {useTheme} from '../../theme/useTheme';

/** The end of a paged list: progress while older items load, or why they cannot. */
export function PageFooter({paging}: {paging: Paging}): ReactElement | null {
  const {colors} = useTheme();
  if (!paging.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {paging.error ? (
        <Notice
          title="Older entries did not load."
          message={describeFailure(paging.error).message}
          actions={[{label: 'Retry', onPress: paging.loadNextPage}]}
        />
      ) : (
        <ActivityIndicator aria-label="Loading older entries" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({footer: {paddingTop: 16}});

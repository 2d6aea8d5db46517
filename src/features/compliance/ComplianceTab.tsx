import Share from 'lucide-react-native/icons/share';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatResultTime, ResultNotices} from './ResultNotices';
import {CiiCard} from './cii/CiiCard';
import {DcsCard} from './dcs/DcsCard';
import {getDefaultYear} from './defaultYear';
import {EtsCard} from './ets/EtsCard';
import {getCurrentTime} from '../../../core/common/time';
import {useCompliance} from '../../api/cachedQueries';
import type {Compliance, Vessel} from '../../api/generated';
import {Caption} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import {PillButton} from '../../components/PillButton';
import {ScrollContent} from '../../components/Screen';
import {YearPicker} from '../../components/YearPicker';
import {useSync} from '../../sync/SyncContext';
import {GUTTER} from '../../theme/metrics';
import {useRootNavigation} from '../../utils/routes';
import {ComplianceExportSheet} from '../exports/ComplianceExportSheet';
import {NO_DATA_TEXT} from '../resultTexts/statusText';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';

function YearResults({compliance}: {compliance: Compliance}): ReactElement {
  const navigation = useRootNavigation();
  const params = {vesselId: compliance.vesselId, year: compliance.year};
  return (
    <>
      <ResultNotices compliance={compliance} />
      {compliance.hasData ? (
        <>
          <DcsCard
            compliance={compliance}
            onOpen={() => navigation.navigate('DcsDetail', params)}
          />
          <EtsCard ets={compliance.ets} onOpen={() => navigation.navigate('EtsDetail', params)} />
          <CiiCard
            compliance={compliance}
            onOpen={() => navigation.navigate('CiiDetail', params)}
          />
        </>
      ) : (
        <EmptyState {...NO_DATA_TEXT} />
      )}
    </>
  );
}

interface ComplianceTabProps {
  vessel: Vessel;
  initialYear?: number;
}

export function ComplianceTab({vessel, initialYear}: ComplianceTabProps): ReactElement {
  const {refreshData} = useSync();
  const [year, setYear] = useState(() => initialYear ?? getDefaultYear(vessel, getCurrentTime()));
  const [isExporting, setIsExporting] = useState(false);
  const {data: compliance, error} = useCompliance(vessel.id, year);

  return (
    <ScrollContent onRefresh={refreshData}>
      <Row style={styles.toolbar}>
        <YearPicker year={year} firstYear={vessel.firstDataYear} onChange={setYear} />
        {compliance && <Caption isFlexible>{formatResultTime(compliance)}</Caption>}
        {compliance?.hasData && (
          <PillButton icon={Share} label="Export" onPress={() => setIsExporting(true)} />
        )}
      </Row>
      {compliance ? (
        <YearResults compliance={compliance} />
      ) : (
        <View style={styles.placeholder}>
          <QueryPlaceholder error={error} shape="cards" />
        </View>
      )}
      {compliance && isExporting && (
        <ComplianceExportSheet compliance={compliance} onClose={() => setIsExporting(false)} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // The pills' touch targets extend 4 pt beyond their visible edge.
  toolbar: {marginVertical: -4},
  // The placeholder brings its own padding.
  placeholder: {flex: 1, margin: -GUTTER, marginTop: -12},
});

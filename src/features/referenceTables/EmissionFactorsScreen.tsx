import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {differsFromDefault, findDefaultFactor, listRestorableDefaults} from './factors/factorTable';
import {formatCo2Factor} from './parameterFormat';
import {RECALCULATION_NOTE} from './versionTexts';
import {MAX_FUEL_TYPE_COUNT} from '../../../core/factors/factorSchemas';
import {useFactorTable} from '../../api/cachedQueries';
import {type EmissionFactor, useUpdateFactorsMutation} from '../../api/generated';
import {AppText, Caption} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {useDevice} from '../../device/DeviceServices';
import {useSync} from '../../sync/SyncContext';
import {formatCount} from '../../utils/numberFormat';
import {type ScreenProps, useRootNavigation} from '../../utils/routes';
import {QueryPlaceholder} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {showResultToast} from '../syncStatus/useFormCompletion';

function describeSource(factor: EmissionFactor): string {
  if (!findDefaultFactor(factor.fuelType)) {
    return 'Added fuel';
  }
  return differsFromDefault(factor) ? 'Changed' : 'IMO default';
}

function FactorRow({factor}: {factor: EmissionFactor}): ReactElement {
  const {fuelType, lockedYears} = factor;
  const navigation = useRootNavigation();
  return (
    <ListRow
      title={factor.name}
      subtitle={`${describeSource(factor)} · version\u00a0${factor.version}`}
      trailing={
        <AppText variant="heading" color={differsFromDefault(factor) ? 'warning' : 'text'}>
          {formatCo2Factor(factor.co2Factor)}
        </AppText>
      }
      onPress={() => navigation.navigate('EmissionFactorForm', {fuelType})}>
      {lockedYears.length > 0 && (
        <Row style={styles.lock}>
          <Chip icon={Lock} label={`Used in locked ${lockedYears.join(', ')}`} />
        </Row>
      )}
    </ListRow>
  );
}

function ChangedFactorsNotice({factors}: {factors: EmissionFactor[]}): ReactElement | null {
  const {requestConfirmation} = useDevice();
  const [updateFactors] = useUpdateFactorsMutation();
  const changedCount = factors.filter(differsFromDefault).length;
  const defaults = listRestorableDefaults(factors);

  async function confirmRestoration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Restore the IMO defaults?',
      message: `This resets the factors of ${defaults.map(({name}) => name).join(', ')}. ${RECALCULATION_NOTE}`,
      confirmLabel: 'Restore',
    });
    if (isConfirmed) {
      const result = await updateFactors({factorTableInput: {factors: defaults}});
      showResultToast(result, 'IMO defaults restored');
    }
  }

  if (changedCount === 0) {
    return null;
  }
  const action = {label: 'Restore IMO defaults', icon: RotateCcw, onPress: confirmRestoration};
  return (
    <Notice
      tone="warning"
      title={`${formatCount(changedCount, 'fuel differs', 'fuels differ')} from the IMO defaults.`}
      message={defaults.length < changedCount ? 'A locked fuel cannot be restored.' : undefined}
      actions={defaults.length > 0 ? [action] : []}
    />
  );
}

export function EmissionFactorsScreen({navigation}: ScreenProps<'EmissionFactors'>): ReactElement {
  const {refreshData} = useSync();
  const {data, error} = useFactorTable();
  const factors = data?.factors;
  return (
    <Screen>
      <ScreenHeader title="Emission factors" subtitle="Tonnes of CO₂ per tonne of fuel" />
      <SyncBanner />
      {factors ? (
        <>
          <ScrollContent onRefresh={refreshData}>
            <ChangedFactorsNotice factors={factors} />
            <SectionHeader title={formatCount(factors.length, 'fuel')} detail="CO₂ factor" />
            <ListCard>
              {factors.map(factor => (
                <FactorRow key={factor.fuelType} factor={factor} />
              ))}
            </ListCard>
          </ScrollContent>
          <BottomBar>
            {factors.length < MAX_FUEL_TYPE_COUNT ? (
              <Button
                icon={Plus}
                label="Add fuel"
                onPress={() => navigation.navigate('EmissionFactorForm', {})}
              />
            ) : (
              <Caption align="center">A company can have {MAX_FUEL_TYPE_COUNT} fuels.</Caption>
            )}
          </BottomBar>
        </>
      ) : (
        <QueryPlaceholder error={error} shape="rows" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({lock: {maxWidth: '100%', marginTop: 6}});

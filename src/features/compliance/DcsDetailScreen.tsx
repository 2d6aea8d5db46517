import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import {type ReactElement, useState} from 'react';

import {DetailNotices} from './ResultNotices';
import {StatusNotice} from './StatusNotice';
import {ActivityCard} from './dcs/ActivityCard';
import {ActivityFigures} from './dcs/ActivityFigures';
import {Co2CalculationCard} from './dcs/Co2CalculationCard';
import {ConsumersCard} from './dcs/ConsumersCard';
import {DaysReportedCard} from './dcs/DaysReportedCard';
import {FindingsSection} from './dcs/FindingsSection';
import {FuelBalanceCard} from './dcs/FuelBalanceCard';
import {MonthlyFuelCard} from './dcs/MonthlyFuelCard';
import {ParticularsCard} from './dcs/ParticularsCard';
import {YearEndSplitsCard} from './dcs/YearEndSplitsCard';
import {hasYearEnded} from './dcs/completeness';
import {canManageCompany} from '../../../core/permissions/permissions';
import {useCompliance} from '../../api/cachedQueries';
import type {Compliance} from '../../api/generated';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Figure, FigureRow} from '../../components/Figure';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useSync} from '../../sync/SyncContext';
import {formatTonnes} from '../../utils/numberFormat';
import type {ScreenProps} from '../../utils/routes';
import {formatLongDate} from '../../utils/timeFormat';
import {ComplianceExportSheet} from '../exports/ComplianceExportSheet';
import {DCS_OUT_OF_SCOPE_TEXT} from '../resultTexts/dcsTexts';
import {NO_DATA_TEXT} from '../resultTexts/statusText';
import {useCurrentUser} from '../session/sessionContext';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';
import {SyncBanner} from '../syncStatus/SyncBanner';

function DcsSections({compliance}: {compliance: Compliance}): ReactElement {
  const {year, dcs} = compliance;
  const uncheckedFuelNames = dcs.fuels
    .filter(({fuelType}) => !dcs.fuelBalances.some(balance => balance.fuelType === fuelType))
    .map(({name}) => name);
  return (
    <>
      {!dcs.isInScope && <StatusNotice text={DCS_OUT_OF_SCOPE_TEXT} />}
      <DaysReportedCard compliance={compliance} />
      <FindingsSection compliance={compliance} />
      {dcs.fuelBalances.map(balance => (
        <FuelBalanceCard key={balance.fuelType} balance={balance} year={year} />
      ))}
      {uncheckedFuelNames.length > 0 && (
        <Notice
          title={`No balance for ${uncheckedFuelNames.join(', ')}.`}
          message="It needs two reports that state the fuel remaining on board."
        />
      )}
      <MonthlyFuelCard compliance={compliance} />
      {dcs.fuels.length > 0 && <ConsumersCard dcs={dcs} />}
      <ActivityCard dcs={dcs} />
      {dcs.fuels.length > 0 && <Co2CalculationCard dcs={dcs} />}
      {dcs.yearEndSplits.length > 0 && <YearEndSplitsCard compliance={compliance} />}
      <ParticularsCard compliance={compliance} />
    </>
  );
}

export function DcsDetailScreen({route, navigation}: ScreenProps<'DcsDetail'>): ReactElement {
  const {vesselId, year} = route.params;
  const user = useCurrentUser();
  const {refreshData} = useSync();
  const {data: compliance, error} = useCompliance(vesselId, year);
  const [isExporting, setIsExporting] = useState(false);
  const title = `IMO DCS ${year}`;
  if (!compliance) {
    return <PlaceholderScreen title={title} error={error} />;
  }

  const {dcs, vessel, hasData, isLocked} = compliance;
  const obligation = dcs.isInScope ? `due ${formatLongDate(dcs.dueDate)}` : 'not in scope';
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={`${vessel.name} · ${obligation}`}
        actions={
          hasData && (
            <IconButton
              icon={Share}
              accessibilityLabel="Export"
              onPress={() => setIsExporting(true)}
            />
          )
        }>
        {hasData && (
          <FigureRow>
            <Figure isOnHeader label="CO₂" value={formatTonnes(dcs.co2Tonnes)} unit="t" />
            <ActivityFigures isOnHeader dcs={dcs} />
          </FigureRow>
        )}
      </ScreenHeader>
      <SyncBanner />
      <ScrollContent onRefresh={refreshData}>
        <DetailNotices compliance={compliance} />
        {hasData ? <DcsSections compliance={compliance} /> : <EmptyState {...NO_DATA_TEXT} />}
      </ScrollContent>
      {canManageCompany(user) && (
        <BottomBar>
          <Button
            variant={!isLocked && hasYearEnded(compliance) ? 'primary' : 'secondary'}
            icon={isLocked ? LockOpen : Lock}
            label={isLocked ? `Unlock ${year}` : `Review and lock ${year}`}
            onPress={() => navigation.navigate('PeriodLockForm', {vesselId, year})}
          />
        </BottomBar>
      )}
      {isExporting && (
        <ComplianceExportSheet compliance={compliance} onClose={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}

import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {toast} from 'sonner-native';

import {FrozenFiguresCard} from './FrozenFiguresCard';
import {LockChecklist} from './LockChecklist';
import {useLockSubmission} from './useLockSubmission';
import type {QueryState} from '../../api/cachedQueries';
import {showFailureToast} from '../../api/failureMessages';
import type {Compliance} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {closeScreen, useRootNavigation} from '../../utils/routes';
import {LockStateNotices} from '../compliance/ResultNotices';
import {OfflineNotice} from '../syncStatus/OfflineNotice';

function serializeResult({findings, dcs, ets, cii}: Compliance): string {
  return JSON.stringify([findings, dcs, ets, cii]);
}

interface LockConfirmationProps {
  compliance: Compliance;
  refetchCompliance: () => Promise<Partial<QueryState<Compliance>>>;
}

export function LockConfirmation({
  compliance,
  refetchCompliance,
}: LockConfirmationProps): ReactElement {
  const {vesselId, year, vessel, hasData, findings} = compliance;
  const navigation = useRootNavigation();
  const submitLock = useLockSubmission();

  async function lockYear(): Promise<void> {
    // A report can arrive while the confirmation is open, and must be reviewed before it is frozen.
    const {data: latestCompliance = compliance, error} = await refetchCompliance();
    if (error) {
      showFailureToast(error);
    } else if (serializeResult(latestCompliance) !== serializeResult(compliance)) {
      toast.warning('The figures have just changed', {
        description: `${year} is not locked yet. Review them, then lock it.`,
      });
    } else if (await submitLock({vesselId, year, isLocked: true})) {
      closeScreen(navigation);
    }
  }

  return (
    <Screen>
      <ScreenHeader isModal title={`Lock ${year}`} subtitle={vessel.name} />
      <ScrollContent>
        <OfflineNotice />
        <LockStateNotices compliance={compliance} />
        <AppText color="textSecondary">
          Locking freezes the results of {vessel.name} for {year}. Its reports and voyages take no
          changes until an admin unlocks the year.
        </AppText>
        <LockChecklist compliance={compliance} />
        {findings.length > 0 && (
          <Button
            isCompact
            variant="secondary"
            label="Check the findings first"
            onPress={() => navigation.popTo('DcsDetail', {vesselId, year})}
          />
        )}
        {hasData && <FrozenFiguresCard compliance={compliance} />}
      </ScrollContent>
      <BottomBar>
        <Button icon={Lock} label={`Lock ${year}`} onPress={lockYear} />
      </BottomBar>
    </Screen>
  );
}

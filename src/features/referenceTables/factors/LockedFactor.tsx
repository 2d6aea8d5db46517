import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';

import {FactorVersions} from './FactorVersions';
import type {EmissionFactor} from '../../../api/generated';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Figure} from '../../../components/Figure';
import {Divider} from '../../../components/Layout';
import {Notice} from '../../../components/Notice';
import {Screen, ScrollContent} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {formatCo2Factor, formatParameter} from '../parameterFormat';

export function LockedFactor({factor}: {factor: EmissionFactor}): ReactElement {
  const {lockedYears} = factor;
  const yearsText = `${lockedYears.length === 1 ? 'year' : 'years'} ${lockedYears.join(', ')}`;
  return (
    <Screen>
      <ScreenHeader isModal title={factor.name} subtitle="Emission factors" />
      <ScrollContent>
        <Notice
          icon={Lock}
          title="Period locked."
          message={`The locked ${yearsText} used these factors. To change them, unlock each vessel that burned this fuel, under Period locks.`}
        />
        <Card>
          <Figure isHeadline value={formatCo2Factor(factor.co2Factor)} unit="t CO₂ per t fuel" />
          <Divider />
          <DetailRow label="CH₄ factor" value={formatParameter(factor.ch4Factor)} unit="t/t" />
          <DetailRow label="N₂O factor" value={formatParameter(factor.n2oFactor)} unit="t/t" />
        </Card>
        <FactorVersions factor={factor} />
      </ScrollContent>
    </Screen>
  );
}
